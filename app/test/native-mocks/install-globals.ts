// Jest's presets leave Node's globals in place. These changes make them match React Native's.
import { Headers, Request, Response } from 'whatwg-fetch';
import WebSocket from 'ws';

Object.assign(globalThis, { Headers, Request, Response, WebSocket });

delete globalThis.crypto;
delete globalThis.MessageEvent;
delete Array.prototype.toSorted;
delete Intl.ListFormat;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;
