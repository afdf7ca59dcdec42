import type { PropsWithChildren } from 'react';
import { Mark } from '../../components/Mark';
import { Card, Column, Text } from '../../components/ui';

export const StepCard = ({
  title,
  intro,
  children,
}: PropsWithChildren<{ title: string; intro: string }>) => (
  <>
    <Column gap="sm">
      <Column align="center">
        <Mark size={64} />
      </Column>
      <Text variant="display" role="heading" align="center">
        {title}
      </Text>
      <Text variant="small" color="muted" align="center">
        {intro}
      </Text>
    </Column>
    <Card gap="lg">{children}</Card>
  </>
);
