package httpapi

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"sync"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"quintet/server/api"
	"quintet/server/internal/apperror"
	"quintet/server/internal/attachment"
	"quintet/server/internal/speech"
)

const (
	// MaxJSONBytes holds the longest turn even if every character is an escaped surrogate pair.
	MaxJSONBytes = 256 << 10
	// multipartOverheadBytes leaves a file that is just too large to its handler's precise error.
	multipartOverheadBytes = 64 << 10
)

// MaxUploadBytes lists the multipart operations. Their handlers stream and check the body.
var MaxUploadBytes = map[string]int64{
	"transcribeChunk":  speech.MaxChunkBytes + multipartOverheadBytes,
	"createAttachment": attachment.MaxDocumentBytes + multipartOverheadBytes,
}

// loadRoutes returns the OpenAPI operations by getRouteName.
var loadRoutes = sync.OnceValues(func() (map[string]*routers.Route, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	toGinPattern := strings.NewReplacer("{", ":", "}", "")
	routes := map[string]*routers.Route{}
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			routes[method+" "+toGinPattern.Replace(path)] = &routers.Route{
				Spec: document, Path: path, PathItem: item, Method: method, Operation: operation,
			}
		}
	}
	return routes, nil
})

// validateRequest limits the body, then checks the request against its OpenAPI operation.
func validateRequest(c *gin.Context, route *routers.Route) error {
	query, err := url.QueryUnescape(c.Request.URL.RawQuery)
	if err != nil || !isStorableText(query) {
		return apperror.New(apperror.InvalidRequest, "query must be percent-encoded UTF-8 without NUL")
	}
	maxBytes, isUpload := MaxUploadBytes[route.Operation.OperationID]
	if isUpload {
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
	} else if err := bufferJSONBody(c); err != nil {
		return err
	}

	pathParameters := map[string]string{}
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	// Security was checked before the body was read, so the validator gets an operation without it.
	unsecuredOperation := *route.Operation
	unsecuredOperation.Security = openapi3.NewSecurityRequirements()
	unsecuredRoute := *route
	unsecuredRoute.Operation = &unsecuredOperation
	err = openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParameters,
		Route:      &unsecuredRoute,
		Options:    &openapi3filter.Options{ExcludeRequestBody: isUpload, KeepValidatedValue: true, SkipSettingDefaults: true},
	})
	if err != nil {
		return apperror.New(apperror.InvalidRequest, "%s", describeValidationError(err))
	}
	return nil
}

func bufferJSONBody(c *gin.Context) error {
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, MaxJSONBytes))
	if err != nil {
		return apperror.Wrap(err, apperror.InvalidRequest, "request body is incomplete")
	}
	// With escaped backslashes removed, any remaining \u0000 is an escaped NUL.
	hasEscapedNUL := bytes.Contains(bytes.ReplaceAll(body, []byte(`\\`), nil), []byte(`\u0000`))
	if hasEscapedNUL || !isStorableText(string(body)) {
		return apperror.New(apperror.InvalidRequest, "request body must be UTF-8 without NUL")
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	return nil
}

// isStorableText reports whether PostgreSQL accepts text.
func isStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

// describeValidationError names the field and the rule. The validator's own message quotes the value.
func describeValidationError(err error) string {
	subject := "request body"
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		subject = requestError.Parameter.Name
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return subject + " is missing, malformed or of the wrong content type"
	}
	if pointer := schemaError.JSONPointer(); len(pointer) > 0 {
		subject = strings.Join(pointer, ".")
	}
	return subject + ": " + schemaError.Reason
}
