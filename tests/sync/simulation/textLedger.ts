const TOKEN_PATTERN = /text\d+x/g;

export function findTokens(value: unknown): string[] {
  return JSON.stringify(value ?? null).match(TOKEN_PATTERN) ?? [];
}

export type TextLedger = ReturnType<typeof createTextLedger>;

/** Every edit writes a unique token, so that each piece of text can be accounted for at the end. */
export function createTextLedger() {
  const deviceIndexByToken = new Map<string, number>();
  const storedTokens = new Set<string>();
  const expendableTokens = new Set<string>();

  return {
    createToken(deviceIndex: number) {
      const token = `text${deviceIndexByToken.size}x`;
      deviceIndexByToken.set(token, deviceIndex);
      return token;
    },
    markStored(value: unknown) {
      for (const token of findTokens(value)) storedTokens.add(token);
    },
    /** The user replaced or deleted this text while it was displayed, or the device refused it. */
    markExpendable(value: unknown) {
      for (const token of findTokens(value)) expendableTokens.add(token);
    },
    /** A crash or full storage may cost the edits that never reached storage, and no others. */
    markUnstoredExpendable(deviceIndex: number) {
      for (const [token, index] of deviceIndexByToken) {
        if (index === deviceIndex && !storedTokens.has(token)) expendableTokens.add(token);
      }
    },
    listRequiredTokens: () =>
      [...deviceIndexByToken.keys()].filter((token) => !expendableTokens.has(token)),
  };
}
