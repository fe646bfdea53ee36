export const createSuccess = (data = null) => ({
  success: true,
  data,
  error: null,
});

/** `error` is a snake_case code; `data` is an optional fallback value. */
export const createFailure = (error, data = null) => ({
  success: false,
  data,
  error,
});

/** Runs `operation` and converts a throw or a rejection to `errorCode`. */
export const captureResult = async (operation, errorCode) => {
  try {
    return createSuccess(await operation());
  } catch {
    return createFailure(errorCode);
  }
};
