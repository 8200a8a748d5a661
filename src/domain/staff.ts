export const ROLES = ['staff', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export interface Staff {
  /** The account's uid. */
  id: string;
  /** Null for a new clinic's administrator, until setup is complete. */
  institutionId: string | null;
  authSubject: string;
  name: string;
  email: string;
  role: Role;
  active: boolean;
}

/** Staff of an institution that has been set up. */
export interface Member extends Staff {
  institutionId: string;
}

export function isMember(staff: Staff): staff is Member {
  return staff.institutionId !== null;
}

/** An ID token outlives a change of role, so its claims count only while they match. */
export function claimsMatch(claims: Record<string, unknown>, staff: Staff): boolean {
  return claims.role === staff.role && (claims.institutionId ?? null) === staff.institutionId;
}
