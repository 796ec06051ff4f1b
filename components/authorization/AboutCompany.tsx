import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { WebsiteLink } from '@/components/common/WebsiteLink';
import { spacing } from '@/constants/spacing';

type AboutCompanyProps = { description: string | null; website: string | null };

export function AboutCompany({ description, website }: AboutCompanyProps): ReactElement | null {
  if (!description && !website) return null;

  return (
    <Card style={styles.card}>
      <AppText role="heading" size="small" weight="semiBold">
        About the company
      </AppText>
      {description ? (
        <AppText size="small" color="textSecondary">
          {description}
        </AppText>
      ) : null}
      {website ? <WebsiteLink website={website} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
