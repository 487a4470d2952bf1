import type { Story } from '@shared/contracts/stories';

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
}

export interface StorySheetProps extends SheetProps {
  story: Story;
}
