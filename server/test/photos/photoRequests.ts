import {
  createAuthorization,
  createUser,
  request,
  requestAs,
  uploadPhoto,
} from '../support/index.ts';

/** Returns the new photo's URL. */
export async function changePhoto({ representative }) {
  const response = await uploadPhoto(representative).expect(200);
  return response.body.photo_url;
}

export async function createAcceptedCard(
  { representative, company = undefined },
  role = 'Installer',
) {
  const authorization = await createAuthorization({ representative, company, role });
  await requestAs(representative).post(`/authorizations/${authorization.id}/accept`).expect(200);
  return { ...authorization, representative };
}

export async function createCardWithPhoto() {
  const representative = await createUser();
  const firstUrl = await changePhoto({ representative });
  return { ...(await createAcceptedCard({ representative })), firstUrl };
}

export async function createCardWithPendingPhoto() {
  const card = await createCardWithPhoto();
  return { ...card, pendingUrl: await changePhoto(card) };
}

export function reviewPhoto({ id, company }, decision, photoUrl) {
  return requestAs(company.admin)
    .post(`/company/authorizations/${id}/photo-review`)
    .send({ photo_url: photoUrl, decision });
}

export async function fetchVerifiedPhoto({ publicId }) {
  const response = await request().get(`/verify/${publicId}`).expect(200);
  return response.body.rep_photo_url;
}

export async function fetchCompanyItem({ id, company }) {
  const response = await requestAs(company.admin).get(`/company/authorizations/${id}`).expect(200);
  return response.body;
}

export async function fetchOwnItem({ id, representative }) {
  const response = await requestAs(representative).get('/authorizations').expect(200);
  return response.body.items.find((item) => item.id === id);
}
