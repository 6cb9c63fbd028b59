import type { PropsWithChildren } from 'react';

import { AppText } from './app-text';
import { Column } from './layout';

interface SectionProps extends PropsWithChildren {
  title: string;
  note?: string;
}

/** A captioned part of a page, with an optional note below it. */
export function Section({ title, note, children }: SectionProps) {
  return (
    <Column>
      <AppText variant="caption" role="heading">
        {title}
      </AppText>
      {children}
      {note && <AppText variant="footnote">{note}</AppText>}
    </Column>
  );
}
