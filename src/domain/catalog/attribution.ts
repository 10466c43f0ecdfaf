/** The statement that NLM requests, verbatim, in any product that uses RxNorm. */
export const NLM_ATTRIBUTION =
  'This product uses publicly available data courtesy of the U.S. National Library of Medicine (NLM), National ' +
  'Institutes of Health, Department of Health and Human Services; NLM is not responsible for the product and does ' +
  'not endorse or recommend this or any other product.';

export const CATALOG_NOT_CURRENT_NOTICE =
  'The catalog is stored in this app and may not reflect the most current data available from NLM.';
