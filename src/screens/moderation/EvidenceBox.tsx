import type { PropsWithChildren } from 'react';
import { Column, Text } from '../../components/ui';
import { radius, space, themedStyles } from '../../theme';

export const EvidenceBox = ({ title, children }: PropsWithChildren<{ title: string }>) => (
  <Column gap="sm" style={useStyles().box}>
    <Text variant="caption" weight="semibold" color="muted">
      {title}
    </Text>
    {children}
  </Column>
);

const useStyles = themedStyles(colors => ({
  box: { padding: space.md, borderRadius: radius.field, backgroundColor: colors.page },
}));
