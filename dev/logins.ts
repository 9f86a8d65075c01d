import type { Role } from '@chageun/domain/contracts/common';

export interface TestLogin {
  identifier: string;
  role: Role;
  displayName: string;
  about: string;
}

/** The sample accounts. Their codes are random like anyone's: the terminal and the dev panel show them. */
export const LOGINS = {
  owner: {
    identifier: 'owner@example.com',
    role: 'owner',
    displayName: '샘플 차주',
    about: 'An owner with a petrol car, an electric car and their logs',
  },
  newcomer: {
    identifier: 'new@example.com',
    role: 'owner',
    displayName: '',
    about: 'An owner with no cars yet',
  },
  engineer: {
    identifier: 'engineer@example.com',
    role: 'engineer',
    displayName: '샘플 정비사',
    about: 'An engineer with questions, quotes and reports waiting',
  },
  shop: {
    identifier: 'shop@example.com',
    role: 'shop',
    displayName: '샘플 정비소',
    about: 'A repair shop with bookings and enquiries',
  },
} satisfies Record<string, TestLogin>;
