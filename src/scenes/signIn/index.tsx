import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';
import {ProfileStep} from './ProfileStep';
import {useSignInViewModel} from './useSignInViewModel';

const STEPS = {email: EmailStep, code: CodeStep, profile: ProfileStep};

export function SignInScene() {
  const viewModel = useSignInViewModel();
  const Step = STEPS[viewModel.step];
  return <Step {...viewModel} />;
}
