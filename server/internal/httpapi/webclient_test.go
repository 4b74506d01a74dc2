package httpapi_test

import (
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/internal/httpapi"
	"quintet/server/test/testserver"
)

const indexHTML = "<!doctype html><title>Quintet</title>"

func getPage(t *testing.T, path string) testserver.Response {
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, fstest.MapFS{
		"secret.txt":               {Data: []byte("secret")},
		"dist/index.html":          {Data: []byte(indexHTML)},
		"dist/assets/index-abc.js": {Data: []byte(strings.Repeat("let a;", 1000))},
	}))
	router, err := httpapi.NewRouter(&httpapi.Handlers{}, httpapi.RouterOptions{
		Logger: slog.New(slog.DiscardHandler), WebDirectory: filepath.Join(directory, "dist"),
	})
	require.NoError(t, err)
	return (&routerFixture{router: router}).sendRequest(http.MethodGet, path, "", map[string]string{"Accept-Encoding": "gzip"})
}

func TestRootRedirectsToTheWebClient(t *testing.T) {
	for _, path := range []string{"/", "/app"} {
		assert.Equal(t, "/app/", getPage(t, path).Header.Get("Location"))
	}
}

func TestEveryScreenAddressServesTheUncachedIndex(t *testing.T) {
	for _, path := range []string{"/app/", "/app/huddles/1/live"} {
		response := getPage(t, path)

		assert.Equal(t, indexHTML, string(response.Body))
		assert.Equal(t, "no-cache", response.Header.Get("Cache-Control"))
	}
}

func TestHashedAssetIsCompressedAndImmutable(t *testing.T) {
	response := getPage(t, "/app/assets/index-abc.js")

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
	assert.Contains(t, response.Header.Get("Cache-Control"), "immutable")
}

func TestMissingAssetIsNotFound(t *testing.T) {
	for _, path := range []string{"/app/assets/index-old.js", "/app/assets/", "/glasses/assets/missing.js"} {
		assert.Equal(t, http.StatusNotFound, getPage(t, path).Status, path)
	}
}

func TestNoFileOutsideTheWebDirectoryIsServed(t *testing.T) {
	for _, path := range []string{"/app/../secret.txt", "/app/%2e%2e/secret.txt", "/app/assets/..%2f..%2fsecret.txt"} {
		assert.NotContains(t, string(getPage(t, path).Body), "secret", path)
	}
}

func TestPagesRunOnlyTheirOwnScripts(t *testing.T) {
	for _, path := range []string{"/app/", "/glasses"} {
		assert.Contains(t, getPage(t, path).Header.Get("Content-Security-Policy"), "script-src 'self';", path)
	}
}

func TestAPIResponseIsNeitherCachedNorRendered(t *testing.T) {
	header := getPage(t, "/healthz").Header

	assert.Equal(t, "no-store", header.Get("Cache-Control"))
	assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
	assert.Contains(t, header.Get("Content-Security-Policy"), "sandbox")
}
