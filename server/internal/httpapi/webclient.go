package httpapi

import (
	"io/fs"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
)

const (
	webClientPath = "/app/"
	// The bundler puts a content hash in the name of every file in this directory.
	hashedAssetDirectory = "assets/"
)

// registerWebClient serves a web build. Any path that is not a file is a screen of the client.
func registerWebClient(router gin.IRouter, files fs.FS) {
	readMethods := []string{http.MethodGet, http.MethodHead}
	router.Match(readMethods, "/", func(c *gin.Context) { c.Redirect(http.StatusFound, webClientPath) })
	router.Match(readMethods, webClientPath+"*path", func(c *gin.Context) {
		name := strings.TrimPrefix(c.Param("path"), "/")
		isFile := isRegularFile(files, name)
		isHashedAsset := strings.HasPrefix(name, hashedAssetDirectory)

		cacheControl := "no-cache"
		switch {
		case isHashedAsset && isFile:
			cacheControl = "public, max-age=31536000, immutable"
		case isHashedAsset:
			abortWithUnknownRoute(c)
			return
		case !isFile:
			name = "index.html"
		}
		c.Header("Cache-Control", cacheControl)
		c.Header("Content-Security-Policy", webClientPolicy)
		http.ServeFileFS(c.Writer, c.Request, files, name)
	})
}

func isRegularFile(files fs.FS, name string) bool {
	info, err := fs.Stat(files, name)
	return err == nil && info.Mode().IsRegular()
}
