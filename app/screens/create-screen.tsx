import { ChallengeStep } from '@/components/create/challenge-step';
import { ChildrenStep } from '@/components/create/children-step';
import { ReviewStep } from '@/components/create/review-step';
import { ThemeStep } from '@/components/create/theme-step';
import { ValuesStep } from '@/components/create/values-step';
import { VoiceStep } from '@/components/create/voice-step';
import { useDraft } from '@/hooks/use-draft';

const screens = {
  children: ChildrenStep,
  values: ValuesStep,
  challenge: ChallengeStep,
  theme: ThemeStep,
  voice: VoiceStep,
  review: ReviewStep,
};

export function CreateScreen() {
  const CurrentStep = screens[useDraft().step];
  return <CurrentStep />;
}
