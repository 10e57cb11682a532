// A footer whose one button runs `action`, from useAsyncAction, and shows its progress and failure.
import { Button } from './Button';
import { StickyFooter } from './StickyFooter';

export const AsyncActionFooter = ({ label, action, errorMessage = action.errorMessage }) => (
  <StickyFooter errorMessage={errorMessage}>
    <Button label={label} isLoading={action.isPending} onPress={action.run} />
  </StickyFooter>
);
