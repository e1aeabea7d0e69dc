/** Returns the value of a parameter or secret, or throws an error that names the missing one. */
export function requireSetting(setting: { name: string; value(): string }): string {
  const value = setting.value();
  if (!value) throw new Error(`The setting ${setting.name} is missing. See docs/deployment.md.`);
  return value;
}
