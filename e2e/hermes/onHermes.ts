// What Hermes runs. It has no network, so the server's replies are those that Node was given.
import './newerHermes';
import './runtime';
import { morning } from './morning';

declare const INPUT: { replies: object[]; signIn: object };
declare const print: (text: string) => void;

morning(async () => INPUT.replies.shift(), INPUT.signIn).then(
  (result) => print(JSON.stringify(result)),
  (error) => print(JSON.stringify({ error: error.stack })),
);
