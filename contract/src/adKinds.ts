export const adKinds = ['car', 'plate'] as const;
