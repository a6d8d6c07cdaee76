export function leaveFullScreen(): void {
  if (document.fullscreenElement) void document.exitFullscreen();
}

function toggle(): void {
  if (document.fullscreenElement) leaveFullScreen();
  else void document.documentElement.requestFullscreen();
}

// An iPhone's browser has no full screen.
export const toggleFullScreen = document.fullscreenEnabled ? toggle : null;
