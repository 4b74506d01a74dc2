package faults_test

import (
	"context"
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// proxy forwards a loopback port to a service. Stopping it has the effect of stopping that service,
// without the permission to do so: open connections drop, and new ones close at once.
type proxy struct {
	address string

	mutex sync.Mutex
	// running is cancelled while the proxy is stopped.
	running context.Context
	cancel  context.CancelFunc
}

func startProxy(t *testing.T, network, address string) *proxy {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	p := &proxy{address: listener.Addr().String()}
	p.start()
	t.Cleanup(func() {
		listener.Close()
		p.stop()
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go p.forward(client, network, address)
		}
	}()
	return p
}

func (p *proxy) start() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.running, p.cancel = context.WithCancel(context.Background())
}

func (p *proxy) stop() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.cancel()
}

func (p *proxy) forward(client net.Conn, network, address string) {
	defer client.Close()
	p.mutex.Lock()
	ctx, cancel := context.WithCancel(p.running)
	p.mutex.Unlock()
	defer cancel()
	service, err := new(net.Dialer).DialContext(ctx, network, address)
	if err != nil {
		return
	}
	defer service.Close()
	copyBytes := func(to, from net.Conn) {
		_, _ = io.Copy(to, from)
		cancel()
	}
	go copyBytes(client, service)
	go copyBytes(service, client)
	<-ctx.Done()
}
