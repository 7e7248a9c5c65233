import type { KeyboardEvent, MouseEvent } from 'react';
import type { TouchableProps } from './baseProps';
import { isStrayTap } from './isStrayTap';
import { styleAttributes } from './styleAttributes';

// A browser clicks again and again while Enter is held, which would leave a switch on or off by chance.
function ignoreHeldEnter(event: KeyboardEvent) {
  if (event.repeat && event.key === 'Enter') event.preventDefault();
}

/** A real button in every role, so the browser itself handles the keys, the pointer and the pressed look. */
export function Touchable({
  style,
  role = 'button',
  onPress,
  isOnce,
  disabled,
  testID,
  accessibilityHint: _accessibilityHint,
  ...props
}: TouchableProps) {
  function press(event: MouseEvent) {
    event.stopPropagation();
    if (!disabled && !isStrayTap(event, { isOnce })) onPress?.();
  }
  return (
    <button
      type="button"
      role={role}
      tabIndex={disabled ? -1 : 0}
      aria-disabled={disabled || undefined}
      // A switch is off while it saves, and would lose the focus.
      disabled={disabled && role === 'button'}
      onClick={press}
      onKeyDown={ignoreHeldEnter}
      {...props}
      {...styleAttributes('box touchable', style)}
      data-testid={testID}
    />
  );
}
