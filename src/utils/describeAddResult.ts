import type { AddMemberResponse } from '../domain/api';
import { LIMITS } from '../domain/limits';
import type { Person } from '../domain/members/people';
import { getPersonLabel } from '../domain/names';
import { i18n } from '../locales';

export function describeAddResult(response: AddMemberResponse, person: Person): string {
  switch (response.status) {
    case 'threadFull':
      return i18n.t('members:result.threadFull', { limit: LIMITS.memberCount });
    case 'rateLimited':
      return i18n.t('members:result.rateLimited', {
        count: Math.ceil(response.retryAfterMs / 60_000),
      });
    default:
      return i18n.t(`members:result.${response.status}`, { name: getPersonLabel(person) });
  }
}
