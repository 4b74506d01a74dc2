package deployment

import (
	"context"
	"io"
	"net/netip"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"quintet/server/dev/standin"
	"quintet/server/internal/auth"
	"quintet/server/internal/clock"
	"quintet/server/internal/credit"
)

// User is a signed-in account.
type User struct {
	ID    uuid.UUID
	Token string
}

// CreateUser signs in a new user and grants credits, directly on the instances' database: the
// production binary needs a mail server to sign in and has no payment verifier.
func CreateUser(ctx context.Context, pool *pgxpool.Pool, creditCount int) (User, error) {
	mailer := standin.NewMailer(io.Discard)
	service := auth.Service{Clock: clock.System{}, Mailer: mailer, Pool: pool, Secret: []byte(jwtSecret)}
	// A random client address keeps many users below the sign-in limits. Nothing connects to it.
	randomID := uuid.New()
	email, client := randomID.String()+"@example.com", netip.AddrFrom16(randomID)
	if err := service.RequestSignInCode(ctx, email, client); err != nil {
		return User{}, err
	}
	token, user, err := service.SignIn(ctx, auth.SignInRequest{
		Email: email, Code: mailer.GetCode(email), Device: auth.Device{Kind: "phone"}, Client: client,
	})
	if err != nil {
		return User{}, err
	}
	_, err = credit.NewService(pool, clock.System{}, nil).Grant(ctx, user.ID, creditCount, uuid.NewString())
	return User{ID: user.ID, Token: token}, err
}
