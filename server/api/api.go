// Package api holds the OpenAPI document and the types and Gin interface generated from it.
package api

import (
	_ "embed"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var documentYAML []byte

// LoadDocument parses the OpenAPI document once. Callers share the result, and must not change it.
var LoadDocument = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(documentYAML)
})
