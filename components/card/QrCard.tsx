import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompanyLogo } from '@/components/common/CompanyLogo';
import { Divider } from '@/components/common/Divider';
import { PublicIdText } from '@/components/common/PublicIdText';
import { spacing } from '@/constants/spacing';
import { useDependencies } from '@/hooks/useDependencies';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import type { RepresentativeAuthorization } from '@/lib/api/types';
import { getCheckAddress } from '@/lib/checkAddress';

import { CardFrame } from './CardFrame';
import { CardHolder } from './CardHolder';
import { MAX_CARD_FONT_SCALE } from './cardLayout';
import { CardQrCode } from './CardQrCode';
import { CardText } from './CardText';

/** Shows no status, so that people scan the card instead of trusting the holder's screen. */
export function QrCard({ card }: { card: RepresentativeAuthorization }): ReactElement {
  const { apiUrl } = useDependencies();
  const isSmallScreen = useIsSmallScreen();
  const hintSize = isSmallScreen ? 'caption' : 'small';

  return (
    <CardFrame>
      <View style={styles.company}>
        <CompanyLogo
          name={card.company_name}
          logoUrl={card.company_logo_url}
          size={isSmallScreen ? 32 : 40}
        />
        <CardText
          size={isSmallScreen ? 'small' : 'body'}
          weight="semiBold"
          numberOfLines={isSmallScreen ? 1 : 2}
          style={styles.fill}
        >
          {card.company_name}
        </CardText>
      </View>
      <Divider />
      <View style={styles.fill}>
        <CardHolder name={card.rep_name} role={card.role} />
        <CardQrCode publicId={card.public_id} />
        <PublicIdText
          publicId={card.public_id}
          size="title"
          align="center"
          maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}
        />
        <CardText size={hintSize} color="textSecondary" align="center">
          No app? Type this ID at
        </CardText>
        <CardText size={hintSize} weight="medium" align="center">
          {getCheckAddress(apiUrl)}
        </CardText>
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  company: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
