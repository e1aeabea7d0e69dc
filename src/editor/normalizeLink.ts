import { isAllowedLink } from '../domain/inlineContent';

const EMAIL_ADDRESS = /^[^\s@:/]+@[^\s@:/]+\.[^\s@:/]+$/;
const ADDRESS_WITHOUT_SCHEME = /^[^\s@:/.]+(\.[^\s@:/.]+)+(:\d+)?([/?#]\S*)?$/;

/** Completes what a user typed, such as "example.com", to a link; null if it is not allowed. */
export function normalizeLink(text: string): string | null {
  if (isAllowedLink(text)) return text;
  if (EMAIL_ADDRESS.test(text)) return `mailto:${text}`;
  return ADDRESS_WITHOUT_SCHEME.test(text) ? `https://${text}` : null;
}
