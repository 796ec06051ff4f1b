import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoStatusLine } from '@/components/authorization/PhotoStatusLine';
import { CompanyLogo } from '@/components/common/CompanyLogo';
import { PublicIdText } from '@/components/common/PublicIdText';
import { spacing } from '@/constants/spacing';
import { useDependencies } from '@/hooks/common/useDependencies';
import { useIsSmallScreen } from '@/hooks/common/useIsSmallScreen';
import type { RepresentativeAuthorization } from '@/lib/api/types';
import { hasUnapprovedPhoto } from '@/lib/authorization/photoApproval';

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
  const headerLineCount = isSmallScreen ? 2 : 4;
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
          <View style={styles.company}>
            <CardText
              size={card.company_name.length > LONG_TEXT_LENGTH ? 'caption' : companySize}
              weight="semiBold"
              numberOfLines={hasUnapprovedPhoto(card) ? headerLineCount - 1 : headerLineCount}
            >
              {card.company_name}
            </CardText>
            {hasUnapprovedPhoto(card) && (
              <PhotoStatusLine
                status={card.photo_status}
                color="textSecondary"
                maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}
              />
            )}
          </View>
        </>
      }
    >
      <CardHolder name={card.rep_name} role={card.role} photoUrl={card.rep_photo_url} />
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
  company: { flex: 1 },
  publicId: { marginBottom: spacing.xs },
});
