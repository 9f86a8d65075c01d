export type PushPermission = 'granted' | 'unasked' | 'refused';

interface PushListener {
  arrived: () => void;
  /** Given the data of a push that was tapped, including the one that started the app. */
  opened: (data: unknown) => void;
}

export interface Push {
  permission: () => Promise<PushPermission>;
  askPermission: () => Promise<void>;
  token: () => Promise<string>;
  /** Returns the way to stop. */
  listen: (listener: PushListener) => () => void;
}
