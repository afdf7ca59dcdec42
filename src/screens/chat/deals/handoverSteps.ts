import type { AdKind } from '@sikka/contract/adFields';
import type { AdCard } from '@sikka/contract/ads';
import type { handover } from '../../../i18n/strings/handover';

type Step = keyof typeof handover.en.steps;
type Side = 'buyer' | 'seller';

const steps: Record<AdKind, Record<Side, Step[]>> = {
  car: {
    buyer: ['checkVin', 'inspect', 'checkFines', 'checkLoan', 'insure', 'pay', 'transfer'],
    seller: [
      'showPapers',
      'attendInspection',
      'payFines',
      'releaseLoan',
      'checkInsurance',
      'confirmPayment',
      'transfer',
    ],
  },
  plate: {
    buyer: ['checkCertificate', 'checkTransferable', 'openTrafficFile', 'pay', 'transfer'],
    seller: ['showCertificate', 'checkTransferable', 'payFines', 'confirmPayment', 'transfer'],
  },
};

const dubaiUrls: Record<AdKind, string> = {
  car: 'https://www.rta.ae/wps/portal/rta/ae/home/rta-services/service-details?serviceId=3704434',
  plate:
    'https://dlp.dubai.gov.ae/Legislation%20Reference/2021/Admin%20Resolution%20No.%20(916)%20of%202021.html',
};

/** A buyer checks for a loan even if the seller has declared none. */
export const listHandoverSteps = (kind: AdKind, side: Side, hasLoan: boolean | null) =>
  steps[kind][side]
    .filter(step => step !== 'releaseLoan' || hasLoan !== false)
    .map(step => (step === 'checkLoan' && hasLoan ? 'awaitLoanRelease' : step));

export const getAuthorityUrl = (ad: AdCard) =>
  (ad.kind === 'car' ? ad.city : ad.emirate) === 'dubai' ? dubaiUrls[ad.kind] : undefined;
