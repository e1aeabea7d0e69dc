export function getFirstName(displayName: string): string {
  return displayName.trim().split(/\s+/)[0] ?? '';
}

/** A person's name, or their address until they have one. */
export function getPersonLabel({ name, email }: { name: string; email: string }): string {
  return name || email;
}
