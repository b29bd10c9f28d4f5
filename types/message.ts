export interface MessageAction {
  label: string;
  onPress: () => void;
}

/** Something to tell the user in place, and what they can do about it. */
export interface Message {
  look: 'info' | 'good' | 'bad';
  text: string;
  actions?: MessageAction[];
}
