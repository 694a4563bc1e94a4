import { createRequiredContext } from '../../state/required-context';
import type { Account } from './account';
import type { AuthService } from './auth-service';

export const [AuthContext, useAuthService] = createRequiredContext<AuthService>('Auth');

export const [AccountContext, useAccount] = createRequiredContext<Account>('Account');
