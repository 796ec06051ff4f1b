import { Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Brand } from '../../components/Brand';
import { ResultPreview } from '../../components/preview/ResultPreview';
import { PrivacyLink } from '../../components/PrivacyLink';
import classes from './AuthPage.module.css';

interface AuthPageProps {
  title: string;
  description: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function AuthPage({ title, description, footer, children }: AuthPageProps): ReactNode {
  useDocumentTitle(`${title} · Sentby`);
  return (
    <div className={classes.page}>
      <header className={classes.header}>
        <Brand />
        <div className={classes.introduction}>
          <p className={classes.headline}>Let anyone check who you sent.</p>
          <p className={classes.summary}>
            Give your people an authorization that customers can verify at the door, and revoke it
            at any time.
          </p>
        </div>
        <div className={classes.illustration} aria-hidden>
          <ResultPreview
            company={{
              name: '',
              logoUrl: null,
              description: '',
              domain: 'company.com',
              isConfirmed: true,
            }}
          />
        </div>
      </header>
      <main className={classes.main}>
        <Stack gap="lg" w="100%" maw={400}>
          <div>
            <Title className={classes.title}>{title}</Title>
            <Text size="md" c="dimmed" textWrap="pretty">
              {description}
            </Text>
          </div>
          {children}
          <Text c="dimmed" ta="center">
            {footer}
          </Text>
          <PrivacyLink size="xs" fw={400} c="dimmed" underline="always" mx="auto" py={4}>
            Privacy
          </PrivacyLink>
        </Stack>
      </main>
    </div>
  );
}
