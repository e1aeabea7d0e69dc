import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../context/DependenciesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import type { GrantableRole } from '../../domain/api';
import type { Membership } from '../../domain/entities';
import type { Person } from '../../domain/members/people';
import * as members from '../../services/members';
import { describeAddResult } from '../../utils/describeAddResult';
import { getMemberLabel } from '../../utils/describeMember';
import { useOnlineAction } from '../useOnlineAction';

export interface MemberActions {
  /** The address of the person whose change is in progress. */
  busyEmail: string | null;
  /** Resolves with the reason when the person was not added, and otherwise with null. */
  addPerson(person: Person, role: GrantableRole): Promise<string | null>;
  changeRole(member: Membership, role: GrantableRole): Promise<void>;
  removeMember(member: Membership): Promise<void>;
  withdrawInvitation(email: string): Promise<void>;
}

export function useMemberActions(threadId: string): MemberActions {
  const { t } = useTranslation('members');
  const { firebase } = useDependencies();
  const showSnackbar = useSnackbar();
  const { runAction } = useOnlineAction();
  const [busyEmail, setBusyEmail] = useState<string | null>(null);

  /** Resolves with the message for a failure, or with null. */
  async function runRequest(email: string, request: () => Promise<void>): Promise<string | null> {
    setBusyEmail(email);
    const failure = await runAction(request, { threadId });
    setBusyEmail(null);
    return failure;
  }

  /** Shows the message that `request` resolves with, or the one for its failure. */
  async function runRequestWithSnackbar(
    email: string,
    request: () => Promise<string>,
  ): Promise<void> {
    const failure = await runRequest(email, async () => showSnackbar({ message: await request() }));
    if (failure !== null) showSnackbar({ message: failure });
  }

  return {
    busyEmail,
    async addPerson(person, role) {
      let refusal: string | null = null;
      const failure = await runRequest(person.email, async () => {
        const response = await members.addMember(firebase, threadId, person.email, role);
        const message = describeAddResult(response, person);
        if (response.status === 'added' || response.status === 'invited') showSnackbar({ message });
        else refusal = message;
      });
      return failure ?? refusal;
    },
    changeRole: (member, role) =>
      runRequestWithSnackbar(member.email, async () => {
        const { status } = await members.setMemberRole(firebase, threadId, member.userId, role);
        return t(`result.${status === 'done' ? role : status}`, { name: getMemberLabel(member) });
      }),
    removeMember: (member) =>
      runRequestWithSnackbar(member.email, async () => {
        await members.removeMember(firebase, threadId, member.userId);
        return t('result.removed', { name: getMemberLabel(member) });
      }),
    withdrawInvitation: (email) =>
      runRequestWithSnackbar(email, async () => {
        await members.withdrawInvitation(firebase, threadId, email);
        return t('result.withdrawn');
      }),
  };
}
