import type { AppServices } from '@/interfaces/services.interface';

interface FakeBackButton extends Pick<AppServices, 'interceptBackButton'> {
  pressBack(): void;
}

export function createFakeBackButton(): FakeBackButton {
  const listeners = new Set<() => void>();
  return {
    interceptBackButton(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    pressBack: () => [...listeners].at(-1)?.(),
  };
}
