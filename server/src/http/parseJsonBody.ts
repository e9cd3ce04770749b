import express from 'express';

export const parseJsonBody = express.json({ limit: '5mb' });

/** For routes that take no token. */
export const parseSmallJsonBody = express.json({ limit: '16kb' });
