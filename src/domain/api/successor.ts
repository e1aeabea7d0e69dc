interface SuccessorCandidate {
  userId: string;
  role: string;
  joinedAt: number;
}

/**
 * Returns the member who becomes owner when the owner leaves: the editor who joined first, or
 * else the member who joined first. `undefined` means that the thread is deleted.
 */
export function findSuccessor<Member extends SuccessorCandidate>(
  members: readonly Member[],
): Member | undefined {
  const candidates = members
    .filter((member) => member.role !== 'owner')
    .sort((a, b) => a.joinedAt - b.joinedAt || (a.userId < b.userId ? -1 : 1));
  return candidates.find((member) => member.role === 'editor') ?? candidates[0];
}
