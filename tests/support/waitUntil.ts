export async function waitUntil(isDone: () => unknown, timeoutMs = 20_000, pollIntervalMs = 5) {
  const deadline = Date.now() + timeoutMs;
  while (!(await isDone())) {
    if (Date.now() > deadline) throw new Error(`${isDone} was not true within ${timeoutMs} ms`);
    await new Promise((resolve) => setTimeout(resolve, pollIntervalMs));
  }
}
