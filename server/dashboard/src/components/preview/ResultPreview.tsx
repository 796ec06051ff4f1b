import { Group, Stack, Text, ThemeIcon } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCheckmark, IoEyeOutline, IoPerson, IoShieldCheckmark, IoWarning } from 'react-icons/io5';
import { RESULT_ADVICE, RESULT_LABELS, STATUS_LABELS } from '../../../../shared/resultWording';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { CompanyPreview, type PreviewedCompany } from './CompanyPreview';
import classes from './ResultPreview.module.css';

/** The app's Verification Result for an active authorization of `company`. */
export function ResultPreview({ company }: { company: PreviewedCompany }): ReactNode {
  return (
    <div className={classes.phone}>
      <div className={classes.header}>
        <div className={classes.badge}>
          <IoCheckmark size={36} />
        </div>
        <Text fz={28} fw={700}>
          {STATUS_LABELS.active}
        </Text>
        {company.isConfirmed ? (
          <>
            <Text fw={500} lineClamp={2}>
              {RESULT_LABELS.authorizedBy} <bdi>{company.name || 'your company'}</bdi>
            </Text>
            <div className={classes.pill}>
              <IoShieldCheckmark />
              {company.domain}
            </div>
          </>
        ) : (
          <div className={classes.pill} data-tone="warning">
            <IoWarning />
            {RESULT_LABELS.companyNotConfirmed}
          </div>
        )}
      </div>
      <Stack gap="xs" className={classes.sheet}>
        {!company.isConfirmed && (
          <Notice tone="warning">{RESULT_ADVICE.companyNotConfirmed}</Notice>
        )}
        <Card p="sm">
          <Group wrap="nowrap" gap="sm" mb="sm">
            <ThemeIcon size={88} radius="lg">
              <IoPerson size={44} />
            </ThemeIcon>
            <div>
              <Text size="lg" fw={600}>
                Their name
              </Text>
              <Text>Their role</Text>
              <Text size="xs" fw={600} c="dimmed" lts="0.06em" mt={4}>
                AU-XXXX-XXXX
              </Text>
            </div>
          </Group>
          <Notice icon={IoEyeOutline}>{RESULT_ADVICE.withPhoto}</Notice>
        </Card>
        <CompanyPreview company={company} />
      </Stack>
    </div>
  );
}
