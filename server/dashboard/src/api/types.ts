import type { components, paths } from './schema';

type Schemas = components['schemas'];

export type AccessLoss = NonNullable<ResponseBody<'/me/access-loss'>['access_loss']>;
export type Admin = Schemas['Admin'];
export type Authorization = Schemas['CompanyAuthorization'];
export type Company = Schemas['Company'];
export type CompanyDomain = Schemas['CompanyDomain'];
export type DateOrder = Schemas['DateOrder'];
export type EffectiveStatus = Schemas['EffectiveStatus'];
export type ErrorBody = Schemas['ErrorBody'];
export type FieldErrorCode = NonNullable<ErrorBody['field_errors']>[string];
export type HistoryItem = Schemas['HistoryItem'];
export type ImportResult = Schemas['ImportResult'];
export type ImportRow = Schemas['ImportRow'];
export type Invitation = Schemas['Invitation'];
export type ReceivedInvitation = Schemas['ReceivedInvitation'];
export type Session = Schemas['Session'];
export type StatusCounts = Schemas['StatusCounts'];
export type User = Schemas['User'];

/** The JSON body of an operation's 200 response. */
export type ResponseBody<
  Path extends keyof paths,
  Method extends 'get' | 'post' = 'get',
> = paths[Path][Method] extends {
  responses: { 200: { content: { 'application/json': infer Body } } };
}
  ? Body
  : never;
