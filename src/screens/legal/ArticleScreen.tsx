import { Column, Header, IconDisc, Page, Row, RowGroup, Screen, Text } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { articles, type ArticleName } from './articles';
import { ContactRow } from './ContactRow';

export function ArticleScreen({ route }: { route: { name: ArticleName } }) {
  const { language } = useWords().format;
  const { title, parts } = articles[route.name];
  return (
    <Screen header={<Header title={title[language]} />}>
      <Page>
        {parts.map(({ icon, [language]: [heading, ...paragraphs] }) => (
          <Column key={icon} gap="sm">
            <Row gap="md">
              <IconDisc name={icon} />
              <Text variant="strong" role="heading">
                {heading}
              </Text>
            </Row>
            {paragraphs.map(paragraph => (
              <Text key={paragraph} variant="small" color="muted" selectable>
                {paragraph}
              </Text>
            ))}
          </Column>
        ))}
        <RowGroup>
          <ContactRow />
        </RowGroup>
      </Page>
    </Screen>
  );
}
