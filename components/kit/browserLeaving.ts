// A phone has no way out of a screen that the navigator or a Modal does not see.

export function useBrowserBack(_isOn: boolean, _onBack: () => void): void {}

export function useAskBeforeReload(_isOn: boolean): void {}
