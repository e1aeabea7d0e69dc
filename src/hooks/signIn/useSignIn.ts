import { getStringAsync } from 'expo-clipboard';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/DependenciesContext';
import { useSessionActions } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { emailSchema, SIGN_IN_CODE_LENGTH } from '../../domain/api';
import { requestCode, verifyCode } from '../../services/authentication';
import { extractSignInCode } from '../../utils/extractSignInCode';
import { formatCountdown } from '../../utils/formatDate';
import { playHaptic } from '../../utils/haptics';
import { raceTimeout, RESPONSE_TIMEOUT_MS } from '../../utils/timeout';
import { useCountdown } from '../useCountdown';

type Failure =
  | { kind: 'invalidEmail' | 'incomplete' | 'expired' | 'noCodeInClipboard' | 'unreachable' }
  | { kind: 'incorrect'; remainingAttempts: number };

export interface SignInForm {
  step: 'email' | 'code';
  email: string;
  code: string;
  activeRequest: 'send' | 'verify' | null;
  error: string | null;
  isEmailInvalid: boolean;
  isCodeRejected: boolean;
  remainingAttempts: number | null;
  isLocked: boolean;
  resendDelayMs: number;
  changeEmail: (email: string) => void;
  sendCode: () => Promise<void>;
  /** Submits the code as soon as it is complete. */
  changeCode: (text: string) => void;
  pasteCode: () => Promise<void>;
  submitCode: () => void;
  returnToEmail: () => void;
}

export function useSignIn(): SignInForm {
  const { t } = useTranslation('signIn');
  const { firebase } = useDependencies();
  const { signIn } = useSessionActions();
  const showSnackbar = useSnackbar();
  const [step, setStep] = useState<SignInForm['step']>('email');
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [activeRequest, setActiveRequest] = useState<SignInForm['activeRequest']>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [resendDelayMs, startResendDelay] = useCountdown();
  const [lockDurationMs, startLock] = useCountdown();
  // A code works once, so its token is kept for a retry if the connection drops after verifying.
  const verification = useRef<{ code: string; customToken: string } | null>(null);
  // The address that a code is awaited for. A response is outdated once this has changed.
  const requestedAddress = useRef<string | null>(null);
  const isLocked = lockDurationMs > 0;

  /** After a timeout the form is usable again, and a late response still counts. */
  async function runRequest(request: 'send' | 'verify', run: () => Promise<void>): Promise<void> {
    if (activeRequest !== null || isLocked) return;
    setActiveRequest(request);
    setFailure(null);
    const outcome = await raceTimeout(run(), RESPONSE_TIMEOUT_MS).catch(() => 'failed');
    if (outcome !== undefined) setFailure({ kind: 'unreachable' });
    setActiveRequest(null);
  }

  async function sendCode(): Promise<void> {
    const { data: address } = emailSchema.safeParse(email);
    if (address === undefined) return setFailure({ kind: 'invalidEmail' });
    await runRequest('send', async () => {
      requestedAddress.current = address;
      const response = await requestCode(firebase, address);
      if (requestedAddress.current !== address) return;
      requestedAddress.current = null;
      setFailure(null);
      if (response.status === 'locked') return startLock(response.retryAfterMs);
      if (response.status === 'sent' && step === 'code')
        showSnackbar({ message: t('code.resent') });
      startResendDelay(response.status === 'sent' ? response.resendAfterMs : response.retryAfterMs);
      setEmail(address);
      setCode('');
      setStep('code');
    });
  }

  async function signInWithCode(enteredCode: string): Promise<void> {
    if (enteredCode.length < SIGN_IN_CODE_LENGTH) return setFailure({ kind: 'incomplete' });
    await runRequest('verify', async () => {
      if (verification.current?.code === enteredCode)
        return signIn(verification.current.customToken);
      const response = await verifyCode(firebase, email, enteredCode);
      if (response.status === 'verified') {
        verification.current = { code: enteredCode, customToken: response.customToken };
        return signIn(response.customToken);
      }
      playHaptic('error');
      if (response.status === 'expired') {
        setFailure({ kind: 'expired' });
        // A code whose response was lost is used up, however recently it was sent.
        startResendDelay(0);
      }
      if (response.status === 'incorrect')
        setFailure({ kind: 'incorrect', remainingAttempts: response.remainingAttempts });
      if (response.status === 'locked') {
        setCode('');
        startLock(response.retryAfterMs);
      }
    });
  }

  function replaceCode(nextCode: string): void {
    if (activeRequest !== null || nextCode === code) return;
    setCode(nextCode);
    setFailure(null);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) void signInWithCode(nextCode);
  }

  function changeCode(text: string): void {
    // Typing after a complete code starts a new one.
    const isAppended =
      code.length === SIGN_IN_CODE_LENGTH && text !== code && text.startsWith(code);
    const typedText = isAppended ? text.slice(code.length) : text;
    replaceCode(
      extractSignInCode(typedText) ?? typedText.replace(/\D/g, '').slice(-SIGN_IN_CODE_LENGTH),
    );
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = extractSignInCode(await getStringAsync().catch(() => ''));
    if (pastedCode === null) setFailure({ kind: 'noCodeInClipboard' });
    else replaceCode(pastedCode);
  }

  function changeEmail(nextEmail: string): void {
    setEmail(nextEmail);
    setFailure(null);
    verification.current = null;
    requestedAddress.current = null;
    // A lock applies to one address.
    startLock(0);
  }

  function returnToEmail(): void {
    changeEmail(email);
    setStep('email');
  }

  function getError(): string | null {
    if (isLocked) return t('errors.locked', { time: formatCountdown(lockDurationMs) });
    return failure && t(`errors.${failure.kind}`);
  }

  return {
    step,
    email,
    code,
    activeRequest,
    error: getError(),
    isEmailInvalid: failure?.kind === 'invalidEmail',
    isCodeRejected: failure?.kind === 'incorrect' || failure?.kind === 'expired',
    remainingAttempts: failure?.kind === 'incorrect' ? failure.remainingAttempts : null,
    isLocked,
    resendDelayMs,
    changeEmail,
    sendCode,
    changeCode,
    pasteCode,
    submitCode: () => void signInWithCode(code),
    returnToEmail,
  };
}
