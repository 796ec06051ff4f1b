import { z } from 'zod';

/** Starts the message of an error that concerns one recipient. The queue stores the message. */
export const RECIPIENT_FAULT_PREFIX = 'Recipient refused';

// Enhanced status codes (RFC 3463) for a bad address, and for a disabled or full mailbox.
const RECIPIENT_STATUS_PATTERN = /^[45]\.(1\.([1-46]|10)|2\.[12])$/;
const UNSPECIFIC_STATUS_PATTERN = /^([45]\.[015]\.0)?$/;
const MAILBOX_REPLY_CODES = [450, 501, 550, 551, 553];
const RELAY_FAULT_TEXT_PATTERN =
  /relay|rcpthosts|quota|limit|exceed|too many|sender|sending|auth|helo|denied|block|spam|policy/i;

const failureSchema = z.object({
  code: z.string().optional(),
  /** The system's code, such as ECONNREFUSED. */
  originalCode: z.string().optional(),
  command: z.string().optional(),
  responseCode: z.number().default(0),
  response: z.string().default(''),
});

type Failure = z.output<typeof failureSchema>;

function getEnhancedStatus({ response }: Failure): string {
  return /^\d{3}[ -]#?(\d\.\d+\.\d+)/.exec(response)?.[1] ?? '';
}

/** A relay also answers RCPT TO with its quota, its access rules and its refusal of the sender. */
function isRecipientFault(failure: Failure): boolean {
  if (failure.command !== 'RCPT TO') return false;
  const status = getEnhancedStatus(failure);
  if (!UNSPECIFIC_STATUS_PATTERN.test(status)) return RECIPIENT_STATUS_PATTERN.test(status);

  const textWithoutAddresses = failure.response.replace(/\S+@\S+/g, '');
  return (
    MAILBOX_REPLY_CODES.includes(failure.responseCode) &&
    !RELAY_FAULT_TEXT_PATTERN.test(textWithoutAddresses)
  );
}

/** Keeps only the command and the codes of nodemailer's error, because a reply can quote addresses. */
export class SmtpError extends Error {
  /** True for a 5xx refusal of the recipient. Any other failure is retried. */
  readonly isPermanent: boolean;

  constructor(nodemailerError: unknown) {
    const failure = failureSchema.parse(nodemailerError);
    const { code, originalCode, command, responseCode } = failure;
    const summary = isRecipientFault(failure) ? RECIPIENT_FAULT_PREFIX : 'Relay failed';
    const codes = [code, originalCode, command, responseCode, getEnhancedStatus(failure)];
    super(`${summary}: ${codes.filter(Boolean).join(' ')}`);
    this.isPermanent = isRecipientFault(failure) && responseCode >= 500;
  }
}
