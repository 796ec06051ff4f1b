import type { Tone } from '@/constants/colors';
import type { DomainStatus } from '@/lib/common/companyDomain';

import type { IconName } from './Icon';

type DomainAppearance = {
  label: string;
  icon: IconName;
  tone: Tone;
  title: string;
  explanation: string;
};

const DEFINITION = 'Confirmed means that a company has proved to Sentby that it runs its website.';

export const DOMAIN_APPEARANCES: Record<DomainStatus, DomainAppearance> = {
  confirmed: {
    label: 'confirmed',
    icon: 'shield-checkmark',
    tone: 'primary',
    title: 'Website confirmed',
    explanation: `${DEFINITION} This one runs:`,
  },
  unconfirmed: {
    label: 'not confirmed',
    icon: 'help-circle-outline',
    tone: 'warning',
    title: 'Website not confirmed',
    explanation: `${DEFINITION} This one hasn’t, so anyone could have entered its name, logo and address.`,
  },
  checking: {
    label: 'checking…',
    icon: 'ellipsis-horizontal-circle-outline',
    tone: 'primary',
    title: 'Checking this website',
    explanation: `${DEFINITION} We’re finding out whether this one has.`,
  },
  unavailable: {
    label: 'could not be checked',
    icon: 'alert-circle-outline',
    tone: 'warning',
    title: 'Website could not be checked',
    explanation: `${DEFINITION} We couldn’t find out just now whether this one has.`,
  },
};
