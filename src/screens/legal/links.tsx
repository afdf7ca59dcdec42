import { Button, ListRow, Row, RowGroup } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { articles, type ArticleName } from './articles';
import { ContactRow } from './ContactRow';

function useLinksTo(...names: ArticleName[]) {
  const { language } = useWords().format;
  const stack = useStack();
  return names.map(name => ({
    icon: articles[name].icon,
    label: articles[name].title[language],
    onPress: () => stack.navigate(name),
  }));
}

export const HelpRows = () => (
  <RowGroup>
    {useLinksTo('Safety', 'Terms', 'Privacy').map(link => (
      <ListRow key={link.icon} {...link} />
    ))}
    <ContactRow />
  </RowGroup>
);

/** What a new user is asked to accept. */
export const TermsLinks = () => (
  <Row wrap gap="page">
    {useLinksTo('Terms', 'Privacy').map(link => (
      <Button key={link.icon} small look="plain" role="link" {...link} />
    ))}
  </Row>
);
