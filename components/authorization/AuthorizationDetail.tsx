import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { DividedScrollView } from '@/components/common/DividedScrollView';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { spacing } from '@/constants/spacing';
import type { AuthorizationList } from '@/hooks/authorization/useAuthorizationList';
import { useIsSmallScreen } from '@/hooks/common/useIsSmallScreen';
import { isOpenStatus, type ListedAuthorization } from '@/lib/authorization/authorizationGroups';
import { hasUnapprovedPhoto } from '@/lib/authorization/photoApproval';

import { AboutCompany } from './AboutCompany';
import { AnswerButtons } from './AnswerButtons';
import { AuthorizationFields } from './AuthorizationFields';
import { AuthorizationHeading } from './AuthorizationHeading';
import { PhotoStatusNotice } from './PhotoStatusNotice';
import { PublicIdCard } from './PublicIdCard';
import { PullToRefresh } from './PullToRefresh';
import { StatusAdvice } from './StatusAdvice';
import { SyncNotice } from './SyncNotice';

type AuthorizationDetailProps = Pick<AuthorizationList, 'savedAt' | 'failure' | 'refetch'> & {
  authorization: ListedAuthorization;
  onShowCard: () => void;
  onChangePhoto: () => void;
};

export function AuthorizationDetail({
  authorization,
  savedAt,
  failure,
  refetch,
  onShowCard,
  onChangePhoto,
}: AuthorizationDetailProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isSmallScreen = useIsSmallScreen();
  const status = authorization.effective_status;
  const paddingBottom = spacing.lg + (isOpenStatus(status) ? 0 : insets.bottom);

  return (
    <>
      <DividedScrollView
        alwaysBounceVertical
        refreshControl={<PullToRefresh refetch={refetch} />}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {failure && <SyncNotice failure={failure} savedAt={savedAt} />}
        <StatusAdvice authorization={authorization} />
        {hasUnapprovedPhoto(authorization) && (
          <PhotoStatusNotice card={authorization} onChangePhoto={onChangePhoto} />
        )}
        <AuthorizationHeading authorization={authorization} />
        <PublicIdCard publicId={authorization.public_id} />
        <AuthorizationFields authorization={authorization} />
        <AboutCompany
          description={authorization.company_description}
          website={authorization.company_website}
        />
      </DividedScrollView>
      {status === 'pending' && (
        <ScreenFooter>
          <AnswerButtons authorization={authorization} />
        </ScreenFooter>
      )}
      {status === 'active' && (
        <ScreenFooter>
          <Button
            label="Show card for this authorization"
            icon="qr-code-outline"
            isCompact={isSmallScreen}
            onPress={onShowCard}
          />
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
