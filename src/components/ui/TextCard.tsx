import type { ReactNode } from 'react';

import { Card } from './Card';
import { Text } from './Text';

interface TextCardProps {
  title: string;
  text: string;
  children?: ReactNode;
}

export function TextCard({ title, text, children }: TextCardProps): ReactNode {
  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text>{text}</Text>
      {children}
    </Card>
  );
}
