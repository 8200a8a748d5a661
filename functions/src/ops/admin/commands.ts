import type { Command } from 'commander';
import { emailSchema } from '../../../../src/domain/account';
import { reasonOf } from '../../../../src/domain/refusal';
import { createInvitation } from '../../accounts/invitations';
import { OpsError, requireProject } from '../terminal';

export function addAdminCommands(program: Command): void {
  program
    .command('admin')
    .description("clinics' administrators")
    .command('invite')
    .description('invite the first administrator of a new clinic')
    .argument('<email>', 'the address that they will sign in with')
    .action(invite);
}

async function invite(typed: string): Promise<void> {
  if (!emailSchema.isValidSync(typed))
    throw new OpsError(`"${String(typed)}" is not an e-mail address.`);
  const email = emailSchema.cast(typed);
  requireProject();

  try {
    const { code, expiresAt } = await createInvitation({ email, role: 'admin' }, null);
    console.log(`Invitation code for ${email}: ${code}`);
    console.log(
      `It works once, until ${new Date(expiresAt).toUTCString()}, and is not shown again.`,
    );
  } catch (error) {
    if (reasonOf(error) !== 'email-in-use') throw error;
    throw new OpsError(`${email} already has an account. Invite another address.`);
  }
}
