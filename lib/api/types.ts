import type { components } from './schema';

type Schemas = components['schemas'];

export type ErrorBody = Schemas['ErrorBody'];
export type User = Schemas['User'];
export type SessionResponse = Schemas['Session'];
export type EffectiveStatus = Schemas['EffectiveStatus'];
export type VerifyResult = Schemas['VerifyResult'];
export type RepresentativeAuthorization = Schemas['RepresentativeAuthorization'];
export type ReportReason = Schemas['ReportReason'];
