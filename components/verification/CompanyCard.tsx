import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { CompanyLogo } from '@/components/common/CompanyLogo';
import { DetailRow } from '@/components/common/DetailRow';
import { Divider } from '@/components/common/Divider';
import { DomainBadge } from '@/components/common/DomainBadge';
import { WebsiteLink } from '@/components/common/WebsiteLink';
import { spacing } from '@/constants/spacing';
import type { VerifyResult } from '@/lib/api/types';
import type { DomainStatus } from '@/lib/common/companyDomain';
import { formatDate, formatExpiry } from '@/lib/common/formatDate';

import { EXPIRY_LABELS } from './resultContent';

const LONG_NAME_LENGTH = 50;

type CompanyCardProps = { result: VerifyResult; domainStatus: DomainStatus };

export function CompanyCard({ result, domainStatus }: CompanyCardProps): ReactElement {
  const { company_name: name, company_website: website, company_description: description } = result;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <CompanyLogo name={name} logoUrl={result.company_logo_url} />
        <View style={styles.identity}>
          <AppText size={name.length > LONG_NAME_LENGTH ? 'small' : 'body'} weight="semiBold">
            {name}
          </AppText>
          <DomainBadge website={website} status={domainStatus} />
        </View>
      </View>
      {description ? (
        <AppText size="small" color="textSecondary">
          {description}
        </AppText>
      ) : null}
      {/* An unconfirmed website opens only from the badge's sheet, which warns about it. */}
      {website && domainStatus === 'confirmed' ? <WebsiteLink website={website} /> : null}
      <Divider />
      <View>
        <DetailRow label="Issued" value={formatDate(result.issued_at)} isCompact />
        <DetailRow
          label={EXPIRY_LABELS[result.effective_status]}
          value={formatExpiry(result.expires_at)}
          isCompact
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  identity: { flex: 1 },
});
