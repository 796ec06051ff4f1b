import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CompanyLogo } from '@/components/common/CompanyLogo';
import { PublicIdText } from '@/components/common/PublicIdText';
import { spacing } from '@/constants/spacing';
import { useDependencies } from '@/hooks/common/useDependencies';
import { useIsSmallScreen } from '@/hooks/common/useIsSmallScreen';
import type { RepresentativeAuthorization } from '@/lib/api/types';

import { CardFrame } from './CardFrame';
import { CardHolder } from './CardHolder';
import { LONG_TEXT_LENGTH, MAX_CARD_FONT_SCALE } from './cardLayout';
import { CardQrCode } from './CardQrCode';
import { CardText } from './CardText';

/** The address of the server's verification page, as a person would type it. */
function getCheckAddress(apiUrl: string): string {
  return `${apiUrl.replace(/^https?:\/\//, '')}/check`;
}

/** Shows no status, so that people scan the card instead of trusting the holder's screen. */
export function QrCard({ card }: { card: RepresentativeAuthorization }): ReactElement {
  const { apiUrl } = useDependencies();
  const isSmallScreen = useIsSmallScreen();
  const companySize = isSmallScreen ? 'small' : 'body';
  const hintSize = isSmallScreen ? 'caption' : 'small';

  return (
    <CardFrame
      header={
        <>
          <CompanyLogo
            name={card.company_name}
            logoUrl={card.company_logo_url}
            size={isSmallScreen ? 32 : 40}
          />
          <CardText
            size={card.company_name.length > LONG_TEXT_LENGTH ? 'caption' : companySize}
            weight="semiBold"
            numberOfLines={isSmallScreen ? 2 : 4}
            style={styles.companyName}
          >
            {card.company_name}
          </CardText>
        </>
      }
    >
      <CardHolder name={card.rep_name} role={card.role} />
      <CardQrCode publicId={card.public_id} />
      <PublicIdText
        publicId={card.public_id}
        size="title"
        align="center"
        maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}
        style={!isSmallScreen && styles.publicId}
      />
      <CardText size={hintSize} color="textSecondary" align="center">
        No app? Type this ID at
      </CardText>
      <CardText size={hintSize} weight="medium" align="center">
        {getCheckAddress(apiUrl)}
      </CardText>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  companyName: { flex: 1 },
  publicId: { marginBottom: spacing.xs },
});
