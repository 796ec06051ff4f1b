import { Anchor, type AnchorProps } from '@mantine/core';
import type { ReactNode } from 'react';

/** Opens a new tab, so that a form on this page keeps its input. */
export function PrivacyLink(props: AnchorProps & { children: ReactNode }): ReactNode {
  return <Anchor href="/privacy" target="_blank" {...props} />;
}
