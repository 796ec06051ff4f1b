import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/spacing';
import { getWebsiteDomain, type DomainStatus } from '@/lib/common/companyDomain';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Card } from './Card';
import { DOMAIN_APPEARANCES } from './domainAppearances';
import { Notice } from './Notice';
import { WebsiteLink } from './WebsiteLink';

type DomainSheetProps = {
  website: string;
  status: DomainStatus;
  isVisible: boolean;
  onClose: () => void;
};

export function DomainSheet({ website, status, ...sheetProps }: DomainSheetProps): ReactElement {
  const { icon, tone, title, explanation } = DOMAIN_APPEARANCES[status];

  return (
    <BottomSheet icon={icon} tone={tone} title={title} message={explanation} {...sheetProps}>
      <Card style={styles.address}>
        <AppText size="subtitle" weight="semiBold">
          {getWebsiteDomain(website)}
        </AppText>
        <WebsiteLink website={website} />
      </Card>
      <Notice
        icon="receipt-outline"
        message="Compare this address, letter by letter, with one from a bill. Look-alike addresses exist."
      />
      <Button label="Got it" onPress={sheetProps.onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  address: { gap: spacing.xs },
});
