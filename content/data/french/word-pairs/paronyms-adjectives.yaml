- minLevel: 3
  sentences:
    éminent: Ce prix récompense un savant _.
    imminent: Attachez vos ceintures, le décollage est _.
  explanation: Éminent veut dire remarquable ; imminent, sur le point d'arriver.
- minLevel: 3
  sentences:
    compréhensible: Écris un texte clair et _ par tous.
    compréhensif: Mon père s'est montré _ et m'a pardonné.
  explanation: Ce qui est compréhensible se comprend ; qui est compréhensif comprend les autres.
- minLevel: 3
  sentences:
    original: Personne n'y avait pensé, ce projet est très _.
    originaire: Le cacao est _ d'Amérique.
  explanation: Original veut dire nouveau ; originaire, qui vient d'un lieu.
- minLevel: 4
  sentences:
    officiel: Le décret a paru au Journal _.
    officieux: Ce résultat reste _ tant qu'il n'est pas confirmé.
  explanation: Ce qui est officiel émane de l'autorité ; ce qui est officieux n'est pas garanti par elle.
- minLevel: 4
  sentences:
    prodigue: Trop _, il a dilapidé son héritage.
    prodigieux: La médecine a fait un bond _ en un siècle.
  explanation: Prodigue veut dire dépensier ; prodigieux, extraordinaire.
- minLevel: 4
  sentences:
    censé: Nul n'est _ ignorer la loi.
    sensé: Voilà un conseil sage et _.
  explanation: Censé veut dire supposé ; sensé, plein de bon sens.
- minLevel: 4
  sentences:
    notable: Ses notes montrent un progrès _ de trois points.
    notoire: Cet homme est un escroc _, connu de toutes les polices.
  explanation: Notable veut dire digne d'être remarqué ; notoire, connu de tous.
- minLevel: 4
  sentences:
    littéral: Une traduction mot à mot s'en tient au sens _.
    littéraire: Le Goncourt est un prix _.
  explanation: Littéral veut dire à la lettre ; littéraire, relatif à la littérature.
- minLevel: 4
  sentences:
    judiciaire: Sa condamnation figure sur son casier _.
    judicieux: Partir tôt était un choix _.
  explanation: Judiciaire concerne la justice ; judicieux veut dire bien pensé.
- minLevel: 3
  sentences:
    respectable: Ce vieux chêne a atteint un âge _.
    respectueux: Cet élève est _ envers ses professeurs.
  explanation: Ce qui est respectable mérite le respect ; qui est respectueux en témoigne.
- minLevel: 3
  sentences:
    social: La grève a ouvert un long conflit _.
    sociable: Très _, il se fait des amis partout.
  explanation: Social concerne la société ; sociable se dit de qui aime la compagnie.
- minLevel: 3
  sentences:
    imaginaire: Le dragon est un animal _.
    imaginatif: Cet enfant _ invente sans cesse des histoires.
  explanation: Ce qui est imaginaire n'existe pas ; qui est imaginatif invente beaucoup.
- minLevel: 4
  sentences:
    industriel: Les usines sont regroupées dans le quartier _.
    industrieux: Habile et actif, le castor est un animal _.
  explanation: Industriel concerne l'industrie ; industrieux veut dire adroit et travailleur.
- minLevel: 4
  sentences:
    ingénieux: Ce mécanisme _ économise beaucoup d'eau.
    ingénu: Trop _, il croit tout ce qu'on lui raconte.
  explanation: Ingénieux veut dire inventif ; ingénu, naïf.
- minLevel: 4
  sentences:
    oisif: Ce rentier _ ne fait rien de ses journées.
    oiseux: Cessons ce débat _, qui ne mène à rien.
  explanation: Une personne oisive est inoccupée ; un propos oiseux est inutile.
- minLevel: 4
  sentences:
    ombragé: Nous déjeunons dans un jardin _ de tilleuls.
    ombrageux: D'un caractère _, il se vexe pour un rien.
  explanation: Ombragé veut dire à l'ombre ; ombrageux, susceptible.
- minLevel: 4
  sentences:
    partial: Cet arbitre _ favorise l'équipe locale.
    partiel: Elle travaille à temps _.
  explanation: Partial veut dire de parti pris ; partiel, incomplet.
- minLevel: 5
  sentences:
    somptuaire: Un édit _ limitait les dépenses de luxe.
    somptueux: Le sultan habite un palais _.
  explanation: Somptuaire concerne les dépenses ; somptueux veut dire magnifique.
- minLevel: 5
  sentences:
    spacieux: Ce salon _ peut accueillir trente personnes.
    spécieux: Cet argument _ séduit mais ne prouve rien.
  explanation: Spacieux veut dire vaste ; spécieux, trompeur sous une belle apparence.
- minLevel: 5
  sentences:
    vénal: Ce fonctionnaire _ se laisse acheter.
    véniel: Ce petit mensonge n'est qu'un péché _.
  explanation: Vénal se dit de qui se vend ; véniel, d'une faute pardonnable.
- minLevel: 3
  sentences:
    pluvieux: Prends ton imperméable, le temps est _.
    fluvial: Les péniches assurent le transport _.
  explanation: Pluvieux concerne la pluie ; fluvial, les fleuves.
- minLevel: 4
  sentences:
    hivernal: Il fait un froid _ en plein mois d'avril.
    estival: En juillet, la station vit du tourisme _.
  explanation: Hivernal concerne l'hiver ; estival, l'été.
- minLevel: 4
  sentences:
    enfantin: Ce problème se résout en une seconde, il est _.
    infantile: Ce pédiatre est spécialiste de l'asthme _.
  explanation: Enfantin veut dire digne d'un enfant, très simple ; infantile, relatif à la petite enfance.
- minLevel: 4
  sentences:
    funèbre: Le cortège _ suit le corbillard.
    funeste: Cet excès de confiance lui fut _.
  explanation: Funèbre concerne les funérailles ; funeste se dit de ce qui porte malheur.
- minLevel: 4
  sentences:
    inapte: Le médecin l'a déclaré _ au service.
    inepte: Ce scénario _ n'a ni queue ni tête.
  explanation: Inapte veut dire incapable ; inepte, stupide.
- minLevel: 4
  sentences:
    intègre: Ce magistrat _ refuse tous les cadeaux.
    intégral: Cette édition donne le texte _, sans coupure.
  explanation: Intègre veut dire honnête ; intégral, complet.
- minLevel: 4
  sentences:
    intense: Un froid _ a gelé le lac.
    intensif: L'élevage _ entasse les poulets par milliers.
  explanation: Intense veut dire très fort ; intensif, qui concentre les moyens pour le rendement.
- minLevel: 4
  sentences:
    illisible: Son écriture de chat est _.
    éligible: Pour être _ au Sénat, il faut avoir l'âge requis.
  explanation: Illisible se dit de ce qu'on ne peut lire ; éligible, de qui peut être élu.
- minLevel: 4
  sentences:
    intelligent: Le dauphin est un animal très _.
    intelligible: Il marmonne, pas un mot n'est _.
  explanation: Qui est intelligent comprend ; ce qui est intelligible se comprend.
- minLevel: 5
  sentences:
    amoral: Étranger à toute idée de bien et de mal, l'univers est _.
    immoral: Trahir un ami en sachant que c'est mal est _.
  explanation: Amoral veut dire étranger à la morale ; immoral, contraire à elle.
- minLevel: 5
  sentences:
    latent: Le conflit, encore _, n'a pas éclaté.
    patent: L'échec est _, personne ne peut le nier.
  explanation: Latent veut dire caché ; patent, évident.
- minLevel: 5
  sentences:
    luxuriant: Un feuillage _ couvre la jungle.
    luxueux: Ils descendent dans un _ hôtel cinq étoiles.
  explanation: Luxuriant se dit de ce qui pousse en abondance ; luxueux, de ce qui est riche et coûteux.
- minLevel: 5
  sentences:
    méritant: La bourse ira à l'élève le plus _.
    méritoire: Il a fourni un effort _.
  explanation: Une personne est méritante ; une action est méritoire.
- minLevel: 5
  sentences:
    natal: Il retourne dans son village _.
    natif: Ce peintre est _ de Marseille.
  explanation: Natal qualifie le lieu de naissance ; natif, la personne qui y est née.
- minLevel: 5
  sentences:
    opportun: Attends le moment _ pour lui parler.
    importun: Comment chasser ce visiteur _ ?
  explanation: Opportun veut dire qui vient à propos ; importun, qui dérange.
- minLevel: 5
  sentences:
    tortueux: Un sentier _ serpente dans la montagne.
    torrentiel: Un orage _ a inondé les caves.
  explanation: Tortueux veut dire plein de détours ; torrentiel, qui coule comme un torrent.
- minLevel: 5
  sentences:
    bimensuel: Ce magazine _ paraît le 1er et le 15.
    bimestriel: Ce magazine _ compte six numéros par an.
  explanation: Bimensuel veut dire deux fois par mois ; bimestriel, tous les deux mois.
- minLevel: 5
  sentences:
    cultuel: Une église est un édifice _, voué à la prière.
    culturel: Le centre _ propose théâtre et expositions.
  explanation: Cultuel concerne le culte ; culturel, la culture.
- minLevel: 5
  sentences:
    désintéressé: Son geste est _, il n'attend rien en retour.
    inintéressant: Ce film est si _ que je me suis endormi.
  explanation: Désintéressé veut dire généreux ; inintéressant, ennuyeux.
- minLevel: 6
  sentences:
    immanent: Pour Spinoza, Dieu est _ au monde, non extérieur à lui.
    permanent: Le bruit est _, il ne cesse ni jour ni nuit.
  explanation: Immanent veut dire intérieur à un être ; permanent, qui dure sans interruption.
- minLevel: 6
  sentences:
    dirimant: Un empêchement _ rend le mariage nul.
    déprimant: Ce ciel toujours gris est _.
  explanation: Dirimant se dit de ce qui annule ; déprimant, de ce qui démoralise.
- minLevel: 6
  sentences:
    ésotérique: Réservé aux initiés, cet enseignement est _.
    exotérique: Destiné au grand public, cet enseignement est _.
  explanation: Ésotérique veut dire réservé aux initiés ; exotérique, ouvert à tous.
- minLevel: 6
  sentences:
    sceptique: Je reste _ devant ces belles promesses.
    septique: La maison est reliée à une fosse _.
  explanation: Sceptique se dit de qui doute ; septique, de ce qui a trait aux microbes.
- minLevel: 4
  sentences:
    explicite: L'interdiction est _, écrite en toutes lettres.
    implicite: Il n'a rien dit, mais son accord était _.
  explanation: Ce qui est explicite est énoncé ; ce qui est implicite est sous-entendu.
- minLevel: 3
  sentences:
    concave: Le creux d'une cuillère est _.
    convexe: Le dos bombé d'une cuillère est _.
  explanation: Concave veut dire creux ; convexe, bombé.
- minLevel: 4
  sentences:
    légal: En France, l'âge _ de la majorité est de dix-huit ans.
    loyal: Cet ami _ ne m'a jamais trahi.
  explanation: Légal veut dire fixé par la loi ; loyal, fidèle.
- minLevel: 6
  sentences:
    endogène: Né de causes internes, ce phénomène est _.
    exogène: Venu de l'extérieur, ce choc est _.
  explanation: Endogène veut dire produit du dedans ; exogène, venu du dehors.
