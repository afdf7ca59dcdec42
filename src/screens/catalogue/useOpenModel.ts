import type { Model } from '@sikka/contract/catalogue';
import { useStack } from '../../navigation/routes';

export function useOpenModel() {
  const stack = useStack();
  return {
    specs: ({ makeName, name }: Model) => stack.navigate('Model', { make: makeName, model: name }),
    ads: (make: string, model?: string) =>
      stack.push('Results', {
        search: { kind: 'car', filters: { makes: [make], ...(model && { models: [model] }) } },
      }),
  };
}
