- headword: alter
  rank: 201
  partOfSpeech: adjective
  morphology: { model: solus }
  child: L'autre, quand il n'y en a que deux.
  senses:
    - l'autre (de deux), l'un (des deux)
    - second, deuxième
    - text: autrui, un autre
      quotation:
        text: Alteri vivas oportet, si vis tibi vivere.
        author: Sénèque
        passage: Lettres à Lucilius, 48.2
        translation: Il faut que tu vives pour autrui, si tu veux vivre pour toi.
  etymology: Du radical de alius, avec le suffixe -ter qui oppose deux termes.
  etymons: [alius]
  descendants: [autre, alterner, altruiste, altérer]
  related: [alius, uterque, neuter]

- headword: mater
  rank: 202
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: matr }
  child: La maman.
  senses:
    - text: mère
      quotation:
        text: Solamen unum matris amissae fero.
        author: Sénèque
        passage: Phèdre, 578
        translation: De la perte de ma mère, je ne tire qu'une consolation.
    - origine, source, cause
  etymology: Nom indo-européen de la mère, comme le grec μήτηρ.
  etymons: [μήτηρ]
  descendants: [mère, maternel, marraine, matrice]
  related: [pater, parens, matrona]

- headword: caelum
  rank: 203
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum, number: singular }
  child: Le ciel, où brillent le soleil et les étoiles.
  senses:
    - text: ciel
      quotation:
        text: Animum debes mutare, non caelum.
        author: Sénèque
        passage: Lettres à Lucilius, 28.1
        translation: C'est d'âme que tu dois changer, non de ciel.
    - air, climat
  etymology: Origine incertaine.
  descendants: [ciel, céleste]
  related: [caelestis, terra, sidus]

- headword: periculum
  rank: 204
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum, variants: [periclum, pericli, periclo, pericla, periclis] }
  child: Un danger, quelque chose qui peut faire du mal.
  senses:
    - text: danger, péril
      quotation:
        text: Atqui pericula contemnit et provocat.
        author: Sénèque
        passage: Lettres à Lucilius, 67.6
        translation: Pourtant il méprise les dangers et les défie.
    - essai, épreuve
    - procès
  etymology: "Du radical de experior, « essayer » : d'abord l'épreuve."
  etymons: [experior]
  descendants: [péril, périlleux, péricliter]
  related: [discrimen, tutus, experior]

- headword: numquam
  rank: 205
  partOfSpeech: adverb
  morphology: { variants: [nunquam] }
  child: Jamais, pas une seule fois.
  senses:
    - jamais, ne… jamais
  etymology: De la négation ne et umquam, « un jour ».
  etymons: [umquam]
  related: [umquam, semper, saepe]

- headword: o
  rank: 206
  partOfSpeech: interjection
  child: Un petit cri pour appeler quelqu'un ou montrer sa surprise.
  senses:
    - text: ô (pour interpeller)
      labels: [+ vocatif]
    - text: oh, ah (dans une exclamation)
      labels: [+ accusatif]
  etymology: Cri expressif, que le grec connaît aussi.
  descendants: [ô]
  related: [heu, ecce]

- headword: tam
  rank: 207
  partOfSpeech: adverb
  child: Tellement, comme dans « il est tellement grand ».
  senses:
    - si, tellement
    - "aussi, autant (tam… quam : aussi… que)"
  etymology: Formé sur le thème démonstratif de tum et de talis.
  etymons: [tum, talis]
  related: [quam, tantus, ita]

- headword: timeo
  rank: 208
  partOfSpeech: verb
  morphology: { model: moneo, perfect: timu }
  child: Avoir peur de quelque chose.
  senses:
    - text: craindre, avoir peur de
      quotation:
        text: Timeo Danaos et dona ferentis.
        author: Virgile
        passage: Énéide, 2.49
        translation: Je crains les Grecs, même quand ils apportent des présents.
    - text: craindre que
      labels: [+ ne et le subjonctif]
    - text: craindre pour
      labels: [+ datif]
  etymology: Origine incertaine.
  descendants: [timide, intimider, timoré]
  related: [timor, metuo, vereor]

- headword: civis
  rank: 209
  partOfSpeech: noun
  gender: common
  minLevel: 3
  morphology: { model: civis, stem: civ }
  child: Un habitant de la cité, qui a des droits et des devoirs.
  senses:
    - text: citoyen, citoyenne
      quotation:
        text: Unum est inexpugnabile munimentum amor civium.
        author: Sénèque
        passage: De la clémence, 1.19.6
        translation: "Il n'est qu'un rempart imprenable : l'amour des citoyens."
    - concitoyen
  etymology: D'une racine indo-européenne désignant les membres de la maisonnée.
  descendants: [civil, civique, civisme]
  related: [civitas, civilis, populus]

- headword: medius
  rank: 210
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: Qui est au milieu.
  senses:
    - text: "au milieu, central (media urbs : le milieu de la ville)"
      quotation:
        text: Res disputatione ad mediam noctem perducitur.
        author: César
        passage: Guerre des Gaules, 5.31.2
        translation: La discussion se prolonge jusqu'au milieu de la nuit.
    - intermédiaire, moyen
    - neutre
  etymology: Adjectif indo-européen, comme le grec μέσος.
  etymons: [μέσος]
  descendants: [midi, moyen, médian, média]
  related: [summus, imus, mediocris]

- headword: valeo
  rank: 211
  partOfSpeech: verb
  morphology: { model: moneo, perfect: valu, supine: valit, passive: none }
  child: Être fort et en bonne santé.
  senses:
    - être fort, se bien porter
    - text: avoir du pouvoir, valoir
      quotation:
        text: Tantum temporibus illis ius iurandum valebat.
        author: Cicéron
        passage: Des devoirs, 3.112
        translation: Tant le serment avait de force en ce temps-là.
    - text: adieu, porte-toi bien (vale)
      labels: [à l'impératif]
    - text: être capable de
      labels: [+ infinitif]
  etymology: D'une racine indo-européenne signifiant « être puissant ».
  descendants: [valoir, valeur, vaillant, convalescent]
  related: [validus, valetudo, possum]

- headword: totus
  rank: 212
  partOfSpeech: adjective
  morphology: { model: solus, stem: tot }
  child: Tout entier, sans qu'il manque un morceau.
  senses:
    - text: tout entier, tout
      quotation:
        text: Vulgo totis castris testamenta obsignabantur.
        author: César
        passage: Guerre des Gaules, 1.39.4
        translation: Partout, dans le camp tout entier, on scellait des testaments.
    - tout dévoué, tout occupé (en parlant d'une personne)
  etymology: Origine incertaine.
  descendants: [tout, total, totalité]
  related: [omnis, cunctus, universus]

- headword: spes
  rank: 213
  partOfSpeech: noun
  gender: feminine
  morphology: { model: res, forms: { genitive plural: '-', dative plural: '-', ablative plural: '-' } }
  child: Ce que l'on ressent quand on croit qu'une bonne chose va arriver.
  senses:
    - text: espoir, espérance
      quotation:
        text: Augebatur auxiliorum cotidie spes.
        author: César
        passage: Guerre des Gaules, 6.7.6
        translation: L'espoir de renforts grandissait chaque jour.
    - attente, perspective
  etymology: D'une racine indo-européenne signifiant « réussir, prospérer ».
  related: [spero, despero, metus]

- headword: labor
  rank: 214
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: labor }
  child: Un travail qui demande beaucoup d'efforts.
  senses:
    - text: travail, effort
      quotation:
        text: Sic sine labore venter impletur meus.
        author: Phèdre
        passage: Fables, 3.7.24
        translation: Ainsi, sans travail, mon ventre se remplit.
    - peine, fatigue, épreuve
  etymology: Origine incertaine.
  descendants: [labeur, laborieux, laboratoire]
  related: [laboro, opus, otium]

- headword: moveo
  rank: 215
  partOfSpeech: verb
  morphology: { model: moneo, perfect: mov, supine: mot }
  child: Faire bouger quelque chose.
  senses:
    - text: déplacer, mouvoir, remuer
      quotation:
        text: Postero die castra ex eo loco movent.
        author: César
        passage: Guerre des Gaules, 1.15.1
        translation: Le lendemain, ils déplacent leur camp de ce lieu.
    - émouvoir, toucher
    - provoquer, susciter
  etymology: D'une racine indo-européenne signifiant « pousser, déplacer ».
  descendants: [mouvoir, mouvement, moteur, émouvoir]
  related: [motus, mobilis, agito]

- headword: filius
  rank: 216
  partOfSpeech: noun
  gender: masculine
  morphology: { model: filius }
  child: "Le fils : un garçon, pour ses parents."
  senses:
    - text: fils
      quotation:
        text: Servasti mihi filium, sed patrem abstulisti.
        author: Sénèque
        passage: Lettres à Lucilius, 81.16
        translation: Tu as sauvé mon fils, mais tu m'as pris mon père.
    - text: enfants
      labels: [au pluriel]
  etymology: Généralement rattaché à la racine signifiant « téter », celle de femina.
  etymons: [femina]
  descendants: [fils, filial, filleul, filiation]
  related: [filia, pater, liberi]

- headword: sentio
  rank: 217
  partOfSpeech: verb
  morphology: { model: audio, perfect: sens, supine: sens }
  child: Sentir ou remarquer quelque chose.
  senses:
    - sentir, percevoir
    - s'apercevoir, comprendre
    - text: penser, être d'avis
      quotation:
        text: De quibus cupio scire quid sentias.
        author: Cicéron
        passage: Des termes extrêmes des biens et des maux, 3.11
        translation: Là-dessus, je désire savoir ce que tu penses.
  etymology: D'une racine indo-européenne signifiant « remarquer ».
  descendants: [sentir, sentiment, consentir]
  related: [sensus, sententia, intellego]

- headword: voluptas
  rank: 218
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  morphology: { model: consul, stem: voluptat }
  child: Le plaisir que donne une chose très agréable.
  senses:
    - text: plaisir, volupté
      quotation:
        text: Tunc enim per voluptatem facilius vitia subrepunt.
        author: Sénèque
        passage: Lettres à Lucilius, 7.2
        translation: C'est alors qu'à la faveur du plaisir les vices se glissent plus aisément.
    - text: divertissements, spectacles
      labels: [au pluriel]
  etymology: De l'ancien adverbe volup, « agréablement », de la famille de volo, « vouloir ».
  etymons: [volo]
  descendants: [volupté, voluptueux]
  related: [gaudium, dolor, libido]

- headword: ignis
  rank: 219
  partOfSpeech: noun
  gender: masculine
  morphology: { model: civis, stem: ign, forms: { ablative singular: igne/igni } }
  child: Le feu, qui chauffe et qui brûle.
  senses:
    - text: feu
      quotation:
        text: Ignis aurum probat, miseria fortes viros.
        author: Sénèque
        passage: De la providence, 5.10
        translation: Le feu éprouve l'or, le malheur les hommes courageux.
    - incendie
    - text: éclat, astre, feu de la passion
      labels: [poétique]
  etymology: Nom indo-européen du feu, comme le sanskrit agni.
  descendants: [ignifuge, igné, ignition]
  related: [flamma, ardeo, aqua]

- headword: cura
  rank: 220
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: Le soin que l'on prend de quelqu'un ou de quelque chose.
  senses:
    - soin, attention
    - text: souci, inquiétude
      quotation:
        text: Curae leves loquuntur, ingentes stupent.
        author: Sénèque
        passage: Phèdre, 607
        translation: Les soucis légers parlent, les grands restent muets.
    - charge, administration
  etymology: Du latin archaïque coira, d'origine incertaine.
  descendants: [cure, curieux, sinécure, manucure]
  related: [curo, securus, diligentia]

- headword: simul
  rank: 221
  partOfSpeech: adverb
  child: En même temps, tous ensemble.
  senses:
    - en même temps, ensemble
    - text: dès que (souvent simul ac, simul atque)
      labels: [conjonction]
  etymology: Ancien neutre de similis, « semblable ».
  etymons: [similis]
  descendants: [ensemble, simultané]
  related: [una, pariter, similis]

- headword: fugio
  rank: 222
  partOfSpeech: verb
  morphology: { model: capio, perfect: fug, supine: fugit }
  child: Se sauver en courant.
  senses:
    - text: fuir, s'enfuir
      quotation:
        text: Per ipsa maria si fugiet, sequar.
        author: Sénèque
        passage: Phèdre, 241b
        translation: Même s'il fuit à travers les mers, je le suivrai.
    - éviter
    - "échapper à (me fugit : il m'échappe)"
  etymology: Verbe indo-européen, apparenté au grec φεύγω.
  etymons: [φεύγω]
  descendants: [fuir, fugitif, refuge]
  related: [fuga, effugio, vito]

- headword: metus
  rank: 223
  partOfSpeech: noun
  gender: masculine
  morphology: { model: manus }
  child: La peur de ce qui pourrait arriver.
  senses:
    - text: crainte, peur
      quotation:
        text: Multos fortuna liberat poena, metu neminem.
        author: Sénèque
        passage: Lettres à Lucilius, 97.15
        translation: La fortune délivre bien des gens du châtiment, personne de la crainte.
    - sujet de crainte, menace
  etymology: Origine incertaine.
  descendants: [méticuleux]
  related: [metuo, timor, spes]

- headword: utor
  rank: 224
  partOfSpeech: verb
  morphology: { model: lego, supine: us }
  child: Se servir de quelque chose.
  senses:
    - text: se servir de, utiliser
      labels: [+ ablatif]
      quotation:
        text: Libenter enim etiam verbo utor Catonis.
        author: Cicéron
        passage: La République, 2.3
        translation: Car je me sers volontiers aussi d'un mot de Caton.
    - text: jouir de, faire preuve de
      labels: [+ ablatif]
    - text: fréquenter
      labels: [+ ablatif]
  etymology: D'un ancien radical oit-, commun aux langues italiques.
  descendants: [user, utile, outil, ustensile]
  related: [usus, utilis, fruor]

- headword: pecunia
  rank: 225
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: L'argent, qui sert à acheter.
  senses:
    - text: argent, somme d'argent
      quotation:
        text: Maiore tormento pecunia possidetur quam quaeritur.
        author: Sénèque
        passage: Lettres à Lucilius, 115.16
        translation: On se tourmente plus à posséder l'argent qu'à l'acquérir.
    - fortune, richesse
  etymology: "De pecu, « bétail », voisin de pecus : les troupeaux faisaient la richesse."
  etymons: [pecus]
  descendants: [pécuniaire, impécunieux]
  related: [pecus, divitiae, argentum]

- headword: cognosco
  rank: 226
  partOfSpeech: verb
  morphology: { model: lego, perfect: cognov, supine: cognit }
  child: Apprendre une chose que l'on ne savait pas.
  senses:
    - text: apprendre, apprendre à connaître
      quotation:
        text: Id factum ex suis hospitibus Caesar cognoverat.
        author: César
        passage: Guerre des Gaules, 5.6.3
        translation: César avait appris ce fait de ses hôtes.
    - text: savoir, connaître
      labels: [au parfait]
    - reconnaître
    - instruire (une affaire)
  etymology: De cum et gnosco, forme ancienne de nosco.
  etymons: [cum#1, nosco]
  descendants: [connaître, connaissance, cognitif, incognito]
  related: [nosco, scio, ignoro]

- headword: eques
  rank: 227
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: equit }
  child: Un homme qui monte à cheval.
  senses:
    - text: cavalier
      quotation:
        text: Peragit concilium Caesar equitesque imperat civitatibus.
        author: César
        passage: Guerre des Gaules, 6.4.6
        translation: César clôt l'assemblée et ordonne aux cités de fournir des cavaliers.
    - chevalier (membre de l'ordre équestre)
  etymology: De equus, « cheval ».
  etymons: [equus]
  descendants: [équestre, équitation]
  related: [equus, equitatus, pedes]

- headword: cogo
  rank: 228
  partOfSpeech: verb
  morphology: { model: lego, perfect: coeg, supine: coact }
  child: Obliger quelqu'un à faire quelque chose.
  senses:
    - text: forcer, contraindre
      quotation:
        text: Atque ita coegit frenos invitum pati.
        author: Phèdre
        passage: Fables, 4.4.9
        translation: Et c'est ainsi qu'il le força à subir le mors malgré lui.
    - rassembler, réunir
    - resserrer, condenser
  etymology: "De cum et ago : « pousser ensemble »."
  etymons: [cum#1, ago]
  descendants: [cailler, coaguler]
  related: [ago, impello, colligo]

- headword: scelus
  rank: 229
  partOfSpeech: noun
  gender: neuter
  minLevel: 3
  morphology: { model: corpus, stem: sceler }
  child: Une action très méchante et très grave.
  senses:
    - text: crime, forfait
      quotation:
        text: Atqui maximum scelerum supplicium in ipsis est.
        author: Sénèque
        passage: Lettres à Lucilius, 87.24
        translation: Or le plus grand châtiment des crimes est en eux-mêmes.
    - scélératesse
    - scélérat (comme injure)
  etymology: Origine incertaine.
  descendants: [scélérat]
  related: [facinus, crimen, culpa]

- headword: vester
  rank: 230
  partOfSpeech: adjective
  morphology: { model: pulcher, stem: vestr }
  child: Qui est à vous.
  senses:
    - text: votre, vôtre
      quotation:
        text: Non egere felicitate felicitas vestra est.
        author: Sénèque
        passage: De la providence, 6.5
        translation: Votre bonheur est de n'avoir pas besoin du bonheur.
    - text: les vôtres (vestri)
      labels: [au pluriel]
  etymology: De vos ; la forme ancienne est voster.
  etymons: [vos]
  descendants: [votre, vôtre]
  related: [vos, noster, tuus]

- headword: aqua
  rank: 231
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: L'eau, que l'on boit et où l'on se baigne.
  senses:
    - text: eau
      quotation:
        text: Aliud aqua, aliud ignis eripiet.
        author: Sénèque
        passage: Lettres à Lucilius, 107.7
        translation: L'eau emportera une chose, le feu une autre.
    - text: eaux thermales, sources
      labels: [au pluriel]
  etymology: Mot hérité, apparenté au gotique ahwa, « rivière ».
  descendants: [eau, aquarium, aquatique, aqueduc]
  related: [unda, fons, flumen]

- headword: malum
  rank: 232
  partOfSpeech: noun
  gender: neuter
  minLevel: 3
  morphology: { model: templum }
  child: Un malheur, quelque chose de mauvais qui arrive.
  senses:
    - text: mal, malheur
      quotation:
        text: Non ignara mali, miseris succurrere disco.
        author: Virgile
        passage: Énéide, 1.630
        translation: Connaissant le malheur, j'apprends à secourir les malheureux.
    - châtiment, mauvais traitement
    - text: diantre, diable
      labels: [interjection]
  etymology: Neutre de malus, « mauvais », employé comme nom.
  etymons: [malus]
  descendants: [mal]
  related: [malus, bonum, male]

- headword: studium
  rank: 233
  partOfSpeech: noun
  gender: neuter
  minLevel: 3
  morphology: { model: templum }
  child: L'envie et l'énergie que l'on met à faire quelque chose.
  senses:
    - ardeur, zèle, goût
    - text: étude
      quotation:
        text: Studia mihi nostra saluti fuerunt.
        author: Sénèque
        passage: Lettres à Lucilius, 78.3
        translation: Nos études m'ont sauvé.
    - attachement, dévouement, parti pris
  etymology: De studeo, « s'appliquer à ».
  etymons: [studeo]
  descendants: [étude, studieux, studio]
  related: [studeo, cura, disco]

- headword: uterque
  rank: 234
  partOfSpeech: adjective
  minLevel: 3
  morphology: { model: solus, suffix: que, stem: utr }
  child: L'un et l'autre, tous les deux.
  senses:
    - text: chacun des deux, l'un et l'autre
      quotation:
        text: Utriusque exemplum breviter exponam rei.
        author: Phèdre
        passage: Fables, 3.10.2
        translation: Je donnerai brièvement un exemple de l'un et l'autre cas.
    - text: les deux camps, les uns et les autres
      labels: [au pluriel]
  etymology: De uter, « lequel des deux », et -que.
  etymons: [uter]
  related: [uter, alter, ambo]

- headword: hic
  homograph: 2
  rank: 235
  partOfSpeech: adverb
  child: Ici, à l'endroit où je suis.
  senses:
    - text: ici, en ce lieu
      labels: [sans mouvement]
    - alors, à ce moment
  etymology: Ancien locatif du démonstratif hic.
  etymons: [hic]
  descendants: [ici]
  related: [huc, hinc, ibi, illic]

- headword: opus
  rank: 236
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: oper }
  child: Un travail que l'on a fait et que l'on peut montrer.
  senses:
    - text: ouvrage, travail
      quotation:
        text: Fervet opus, redolentque thymo fragrantia mella.
        author: Virgile
        passage: Géorgiques, 4.169
        translation: Le travail bat son plein, et le miel odorant embaume le thym.
    - œuvre (d'un artiste, d'un écrivain)
    - fortification, travaux de siège
  etymology: D'une racine indo-européenne désignant l'activité productive, celle de ops.
  etymons: [ops]
  descendants: [opus, opuscule, opérer]
  related: [opera, opus#2, labor]

- headword: dux
  rank: 237
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: duc }
  child: Le chef, celui qui marche devant et que l'on suit.
  senses:
    - text: chef, général
      quotation:
        text: Agmina concurrunt ducibusque et viribus aequis.
        author: Virgile
        passage: Énéide, 10.431
        translation: Les armées s'affrontent, égales par leurs chefs et par leurs forces.
    - guide
  etymology: De la racine de duco, « conduire ».
  etymons: [duco]
  descendants: [duc, duché, doge]
  related: [duco, imperator, princeps]

- headword: frater
  rank: 238
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: fratr }
  child: "Le frère : un garçon qui a les mêmes parents que toi."
  senses:
    - text: frère
      quotation:
        text: Nefas nocere vel malo fratri puta.
        author: Sénèque
        passage: Thyeste, 219
        translation: Tiens pour sacrilège de nuire à un frère, même mauvais.
    - cousin
    - ami, allié (terme d'affection)
  etymology: Nom indo-européen du frère, comme l'anglais brother.
  descendants: [frère, fraternel, fraternité, fratrie]
  related: [soror, fraternus, pater]

- headword: iter
  rank: 239
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: itiner }
  child: Le chemin que l'on suit pour aller quelque part.
  senses:
    - text: chemin, route
      quotation:
        text: Nullum sine exitu iter est.
        author: Sénèque
        passage: Lettres à Lucilius, 77.13
        translation: Il n'est pas de chemin sans issue.
    - voyage, trajet
    - "marche, étape (magnis itineribus : à marches forcées)"
  etymology: De la racine de eo, « aller ».
  etymons: [eo]
  descendants: [itinéraire, itinérant]
  related: [via, eo, cursus]

- headword: certus
  rank: 240
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: certior, superlative: certissimus }
  child: Sûr, dont on ne peut pas douter.
  senses:
    - text: certain, sûr
      quotation:
        text: Contemptus corporis sui certa libertas est.
        author: Sénèque
        passage: Lettres à Lucilius, 65.22
        translation: Mépriser son corps, c'est la liberté assurée.
    - fixé, déterminé
    - "informé (certiorem facere : informer)"
    - décidé, résolu
  etymology: Ancien participe de cerno, « trier, décider ».
  etymons: [cerno]
  descendants: [certain, certitude, certifier]
  related: [certe, incertus, dubius]

- headword: gratia
  rank: 241
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  morphology: { model: rosa }
  child: Ce que l'on ressent quand on a envie de dire merci.
  senses:
    - text: "reconnaissance, remerciement (gratias agere : remercier)"
      quotation:
        text: Quod frequenter mihi scribis, gratias ago.
        author: Sénèque
        passage: Lettres à Lucilius, 40.1
        translation: Je te remercie de m'écrire souvent.
    - faveur, crédit, influence
    - grâce, charme
    - text: en vue de, pour (gratia à l'ablatif)
      labels: [+ génitif]
  etymology: De gratus, « agréable, reconnaissant ».
  etymons: [gratus]
  descendants: [grâce, gracieux, gratis]
  related: [gratus, beneficium, ingratus]

- headword: aetas
  rank: 242
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: aetat }
  child: "L'âge : le nombre d'années que l'on a vécu."
  senses:
    - text: âge
      quotation:
        text: Omnis aetatis homines haec schola admittit.
        author: Sénèque
        passage: Lettres à Lucilius, 76.2
        translation: Cette école accueille des gens de tout âge.
    - vie, durée de la vie
    - époque, génération
  etymology: De l'ancien aevitas, dérivé de aevum, « durée ».
  etymons: [aevum]
  descendants: [âge]
  related: [aevum, aeternus, tempus]

- headword: loquor
  rank: 243
  partOfSpeech: verb
  morphology: { model: lego, supine: locut }
  child: Parler, dire des mots.
  senses:
    - text: parler, s'exprimer
      quotation:
        text: Sic itaque me audi, tamquam mecum loquar.
        author: Sénèque
        passage: Lettres à Lucilius, 27.1
        translation: Écoute-moi donc comme si je me parlais à moi-même.
    - dire, raconter
  etymology: Origine incertaine.
  descendants: [éloquent, loquace, locution, interlocuteur]
  related: [dico, taceo, sermo]

- headword: ars
  rank: 244
  partOfSpeech: noun
  gender: feminine
  morphology: { model: civis, stem: art }
  child: Ce que l'on sait bien faire parce qu'on l'a appris.
  senses:
    - text: art, savoir-faire, habileté
      quotation:
        text: Vitam brevem esse, longam artem.
        author: Sénèque
        passage: De la brièveté de la vie, 1.1
        translation: La vie est courte, l'art est long.
    - métier, science, technique
    - moyen, ruse
    - text: qualités, conduite
      labels: [au pluriel]
  etymology: D'une racine signifiant « ajuster », celle de arma.
  etymons: [arma]
  descendants: [art, artiste, artisan, artifice]
  related: [artifex, iners, ingenium]

- headword: puer
  rank: 245
  partOfSpeech: noun
  gender: masculine
  morphology: { model: ager }
  child: Un enfant, un jeune garçon.
  senses:
    - text: enfant, garçon
      quotation:
        text: Pueri ad praescriptum discunt.
        author: Sénèque
        passage: Lettres à Lucilius, 94.51
        translation: Les enfants apprennent d'après un modèle.
    - jeune esclave, serviteur
  etymology: D'une racine désignant le petit, sans doute celle du grec παῖς.
  etymons: [παῖς]
  descendants: [puéril, puériculture]
  related: [puella, liberi, juvenis]

- headword: princeps
  rank: 246
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: princip }
  child: Le premier de tous, le personnage le plus important.
  senses:
    - text: premier, chef, notable
      quotation:
        text: Iubet arma tradi, principes produci.
        author: César
        passage: Guerre des Gaules, 7.89.3
        translation: Il ordonne qu'on livre les armes et qu'on amène les chefs.
    - prince, empereur
    - instigateur
  etymology: "De primus et capio : « qui prend la première place »."
  etymons: [primus, capio]
  descendants: [prince, principal, principauté]
  related: [principium, dux, imperator]

- headword: finis
  rank: 247
  partOfSpeech: noun
  gender: masculine
  morphology: { model: civis, stem: fin }
  child: L'endroit ou le moment où quelque chose s'arrête.
  senses:
    - fin, limite
    - text: frontières, territoire
      labels: [au pluriel]
      quotation:
        text: Venit magnis itineribus in Nerviorum fines.
        author: César
        passage: Guerre des Gaules, 5.48.1
        translation: Il arrive à marches forcées sur le territoire des Nerviens.
    - but
  etymology: Origine incertaine ; le mot désigne d'abord la borne d'un champ.
  descendants: [fin, final, finir, confins]
  related: [finio, initium, finitimus]

- headword: tollo
  rank: 248
  partOfSpeech: verb
  morphology: { model: lego, perfect: sustul, supine: sublat }
  child: Lever quelque chose vers le haut.
  senses:
    - lever, soulever, élever
    - text: enlever, supprimer
      quotation:
        text: Quem timorem Caesaris adventus sustulit.
        author: César
        passage: Guerre des Gaules, 6.41.4
        translation: L'arrivée de César fit disparaître cette crainte.
  etymology: D'une racine signifiant « porter », celle de tuli, parfait de fero.
  etymons: [fero]
  descendants: [tollé]
  related: [fero, aufero, tolero]

- headword: pes
  rank: 249
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: ped }
  child: Le pied, au bout de la jambe.
  senses:
    - text: pied, patte
      quotation:
        text: Scuta sonant pulsuque pedum conterrita tellus.
        author: Virgile
        passage: Énéide, 7.722
        translation: Les boucliers résonnent et la terre s'épouvante sous le choc des pieds.
    - pied (mesure d'environ 30 cm)
    - pied (élément d'un vers)
  etymology: Nom indo-européen du pied, comme le grec πούς.
  etymons: [πούς]
  descendants: [pied, pédale, piéton, bipède]
  related: [pedes, impedio, manus]

- headword: nego
  rank: 250
  partOfSpeech: verb
  morphology: { model: amo }
  child: Dire que non.
  senses:
    - text: nier, dire que… ne… pas
      quotation:
        text: Te credo surripuisse quod pulchre negas.
        author: Phèdre
        passage: Fables, 1.10.10
        translation: Je crois que tu as dérobé ce que tu nies si bien.
    - refuser
  etymology: Formé sur neg-, variante de la négation nec.
  etymons: [nec]
  descendants: [nier, négation, négatif, renier]
  related: [aio, dico, recuso]

- headword: via
  rank: 251
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: La route sur laquelle on voyage.
  senses:
    - text: route, voie, chemin
      quotation:
        text: Et hanc tibi viam dabit philosophia.
        author: Sénèque
        passage: Lettres à Lucilius, 37.3
        translation: Et cette voie, la philosophie te l'ouvrira.
    - voyage, trajet
    - moyen, méthode
  etymology: Mot italique, dont la racine est discutée.
  descendants: [voie, voyage, dévier, viaduc]
  related: [iter, obvius, viator]

- headword: judex
  rank: 252
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: judic }
  child: Le juge, qui décide qui a raison.
  senses:
    - text: juge
      quotation:
        text: Tunc iudex inter illos sedit simius.
        author: Phèdre
        passage: Fables, 1.10.6
        translation: Alors le singe siégea entre eux comme juge.
    - juré, arbitre
  etymology: "De jus et de la racine de dico : « celui qui dit le droit »."
  etymons: [jus, dico]
  descendants: [juge, judiciaire]
  related: [judico, judicium, reus]

- headword: ira
  rank: 253
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: La colère, quand on est très fâché.
  senses:
    - text: colère, courroux
      quotation:
        text: Ut fragilis glacies, interit ira mora.
        author: Ovide
        passage: L'Art d'aimer, 1.374
        translation: Comme la glace fragile, la colère disparaît avec le temps.
    - text: fureur, violence (des éléments)
      labels: [poétique]
  etymology: Du latin ancien eira, dont la racine est discutée.
  descendants: [ire, irascible]
  related: [irascor, iratus, furor]

- headword: regnum
  rank: 254
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Le pays sur lequel règne un roi.
  senses:
    - royaume, royauté
    - text: règne, pouvoir absolu
      quotation:
        text: Iniqua numquam regna perpetuo manent.
        author: Sénèque
        passage: Médée, 196
        translation: Les règnes injustes ne sont jamais éternels.
  etymology: De la famille de rex, « roi ».
  etymons: [rex]
  descendants: [règne, régner, interrègne]
  related: [rex, regno, imperium]

- headword: sto
  rank: 255
  partOfSpeech: verb
  morphology: { model: amo, perfect: stet, supine: stat, passive: impersonal }
  child: Se tenir debout.
  senses:
    - text: se tenir debout, être debout
      quotation:
        text: Super iuvencum stabat deiectum leo.
        author: Phèdre
        passage: Fables, 2.1.1
        translation: Un lion se tenait sur un jeune taureau terrassé.
    - rester immobile, s'arrêter
    - tenir bon, subsister
    - coûter
  etymology: De la racine indo-européenne « être debout », celle du grec ἵστημι.
  etymons: [ἵστημι]
  descendants: [station, stable, rester, état]
  related: [statuo, consto, sedeo]

- headword: quisquis
  rank: 256
  partOfSpeech: pronoun
  morphology: { model: quisquis }
  child: N'importe quelle personne qui fait quelque chose.
  senses:
    - quiconque, qui que ce soit qui
    - text: tout ce qui, quoi que (quidquid)
      labels: [au neutre]
  etymology: Redoublement de quis.
  etymons: [quis]
  related: [quicumque, quisque, quis]

- headword: pectus
  rank: 257
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: pector }
  child: La poitrine, où l'on sent battre le cœur.
  senses:
    - poitrine
    - text: cœur, âme, esprit
      quotation:
        text: Tantos illa suo rumpebat pectore questus.
        author: Virgile
        passage: Énéide, 4.553
        translation: Telles étaient les plaintes qui jaillissaient de son cœur.
  etymology: Origine incertaine.
  descendants: [poitrine, pectoral, expectorer]
  related: [cor, animus, tergum]

- headword: placeo
  rank: 258
  partOfSpeech: verb
  morphology: { model: moneo, perfect: placu, supine: placit, passive: impersonal }
  child: Plaire à quelqu'un, lui être agréable.
  senses:
    - text: plaire, être agréable
      labels: [+ datif]
      quotation:
        text: Nulli ad aliena respicienti sua placent.
        author: Sénèque
        passage: De la colère, 3.31.1
        translation: À qui regarde le bien d'autrui, le sien ne plaît jamais.
    - text: "paraître bon, être décidé (senatui placet : le sénat décide)"
      labels: [impersonnel]
  etymology: Sans doute apparenté à placo, « apaiser ».
  etymons: [placo]
  descendants: [plaire, plaisir, placebo]
  related: [placidus, displiceo, delecto]

- headword: provincia
  rank: 259
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  morphology: { model: rosa }
  child: Un pays conquis et gouverné par les Romains.
  senses:
    - text: province
      quotation:
        text: Hi sunt extra provinciam trans Rhodanum primi.
        author: César
        passage: Guerre des Gaules, 1.10.4
        translation: Ce sont les premiers hors de la province, au-delà du Rhône.
    - charge, mission (d'un magistrat)
  etymology: Origine incertaine.
  descendants: [province, Provence, provincial]
  related: [regio, praetor, imperium]

- headword: hinc
  rank: 260
  partOfSpeech: adverb
  child: D'ici, en partant de l'endroit où je suis.
  senses:
    - d'ici, de là
    - "d'un côté (hinc… illinc : d'un côté… de l'autre)"
    - pour cette raison
    - à partir de ce moment
  etymology: Formé sur le thème du démonstratif hic.
  etymons: [hic]
  related: [huc, inde, unde]

- headword: amo
  rank: 261
  partOfSpeech: verb
  morphology: { model: amo }
  child: Aimer quelqu'un ou quelque chose.
  senses:
    - text: aimer, chérir
      quotation:
        text: Si vis amari, ama.
        author: Sénèque
        passage: Lettres à Lucilius, 9.6
        translation: Si tu veux être aimé, aime.
    - être amoureux
    - text: se plaire à
      labels: [+ infinitif]
  etymology: Origine discutée.
  descendants: [aimer, amant, amateur, aimable]
  related: [amor, amicus, diligo, odi]

- headword: gens
  rank: 262
  partOfSpeech: noun
  gender: feminine
  morphology: { model: civis, stem: gent }
  child: Un peuple, ou une très grande famille.
  senses:
    - text: peuple, nation
      quotation:
        text: Sueborum gens est longe maxima et bellicosissima Germanorum omnium.
        author: César
        passage: Guerre des Gaules, 4.1.3
        translation: Le peuple des Suèves est de loin le plus grand et le plus guerrier de tous les Germains.
    - famille, lignée (ceux qui portent le même nom)
  etymology: De la racine de gigno, « engendrer ».
  etymons: [gigno]
  descendants: [gens, gentil, gendarme]
  related: [genus, natio, populus, familia]

- headword: cur
  rank: 263
  partOfSpeech: adverb
  child: Pourquoi, le mot pour demander la raison.
  senses:
    - pourquoi, pour quelle raison
  etymology: De l'ancien quor, formé sur le thème de quis.
  etymons: [quis]
  related: [quare, quia, quod]

- headword: coepi
  rank: 264
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: memini, perfect: coep, supine: coept }
  child: Avoir commencé à faire quelque chose.
  senses:
    - text: avoir commencé, se mettre à
      labels: [+ infinitif]
      quotation:
        text: Rogare coepit ne se domino proderet.
        author: Phèdre
        passage: Fables, appendix.22.2
        translation: Il se mit à le prier de ne pas le livrer à son maître.
    - débuter, prendre naissance
  etymology: De cum et d'un ancien verbe apio, « attacher ». Au présent, on emploie incipio.
  etymons: [cum#1, incipio]
  related: [incipio, initium, desino]

- headword: fortis
  rank: 265
  partOfSpeech: adjective
  morphology: { model: fortis, comparative: fortior, superlative: fortissimus }
  child: Courageux, qui affronte le danger.
  senses:
    - text: courageux, brave
      quotation:
        text: Nemo est tam fortis quin rei novitate perturbetur.
        author: César
        passage: Guerre des Gaules, 6.39.2
        translation: Nul n'est si courageux qu'une situation nouvelle ne le trouble.
    - fort, solide, vigoureux
  etymology: Du latin archaïque forctis, d'origine incertaine.
  descendants: [fort, force, forteresse, réconforter]
  related: [fortitudo, audax, validus]

- headword: scribo
  rank: 266
  partOfSpeech: verb
  morphology: { model: lego, perfect: scrips, supine: script }
  child: Écrire, tracer des lettres.
  senses:
    - text: écrire
      quotation:
        text: Quattuor milia librorum Didymus grammaticus scripsit.
        author: Sénèque
        passage: Lettres à Lucilius, 88.37
        translation: Le grammairien Didyme a écrit quatre mille livres.
    - rédiger, composer
    - inscrire, enrôler
  etymology: D'une racine signifiant « gratter, inciser ».
  descendants: [écrire, scribe, inscrire, manuscrit]
  related: [lego, littera, conscribo]

- headword: navis
  rank: 267
  partOfSpeech: noun
  gender: feminine
  morphology: { model: civis, stem: nav, forms: { ablative singular: nave/navi, accusative singular: navem/navim } }
  child: Un bateau qui va sur la mer.
  senses:
    - text: "navire, bateau (navis longa : navire de guerre)"
      quotation:
        text: Gubernatori propositum est utique navem in portum perducere.
        author: Sénèque
        passage: Lettres à Lucilius, 85.32
        translation: Le but du pilote est, quoi qu'il arrive, de mener le navire au port.
  etymology: Nom indo-européen du bateau, comme le grec ναῦς.
  etymons: [ναῦς]
  descendants: [navire, naval, nef, navette]
  related: [navigo, nauta, classis]

- headword: dignus
  rank: 268
  partOfSpeech: adjective
  minLevel: 3
  morphology: { model: bonus, comparative: dignior, superlative: dignissimus }
  child: Qui mérite quelque chose.
  senses:
    - text: digne de, qui mérite
      labels: [+ ablatif]
      quotation:
        text: Nihil autem video ex istis voto dignum.
        author: Sénèque
        passage: Lettres à Lucilius, 67.3
        translation: Or je ne vois rien là qui soit digne d'un vœu.
    - convenable, mérité
  etymology: De la racine de decet, « il convient ».
  etymons: [decet]
  descendants: [digne, daigner, indigne]
  related: [dignitas, indignus, mereo]

- headword: recipio
  rank: 269
  partOfSpeech: verb
  morphology: { model: capio, perfect: recep, supine: recept }
  child: Recevoir quelque chose, ou le reprendre.
  senses:
    - text: recevoir, accueillir
      quotation:
        text: Crastinum si adiecerit deus, laeti recipiamus.
        author: Sénèque
        passage: Lettres à Lucilius, 12.9
        translation: Si le dieu nous ajoute un lendemain, recevons-le avec joie.
    - reprendre, recouvrer
    - se retirer, se replier (se recipere)
  etymology: De re-, « en arrière », et capio, « prendre ».
  etymons: [capio]
  descendants: [recevoir, réception, récipient, recette]
  related: [accipio, capio, excipio]

- headword: altus
  rank: 270
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: altior, superlative: altissimus }
  child: Haut comme une montagne, ou profond comme la mer.
  senses:
    - text: haut, élevé
      quotation:
        text: Iam nova progenies caelo demittitur alto.
        author: Virgile
        passage: Bucoliques, 4.7
        translation: Déjà une race nouvelle descend du haut du ciel.
    - profond
    - text: haute mer (altum)
      labels: [au neutre]
  etymology: "Ancien participe de alo, « nourrir » : « qui a grandi »."
  etymons: [alo]
  descendants: [haut, altitude, altesse, exalter]
  related: [altitudo, humilis, summus]

- headword: licet
  rank: 271
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: moneo, perfect: licu, supine: licit }
  child: C'est permis, on a le droit.
  senses:
    - text: il est permis, il est possible
      labels: [+ datif et infinitif]
      quotation:
        text: Licet sapere sine pompa, sine invidia.
        author: Sénèque
        passage: Lettres à Lucilius, 103.5
        translation: Il est permis d'être sage sans faste, sans exciter l'envie.
    - text: bien que, même si
      labels: [+ subjonctif]
  etymology: Verbe italique, d'origine incertaine.
  descendants: [loisir, licite, licence]
  related: [licentia, oportet, scilicet]

- headword: aio
  rank: 272
  partOfSpeech: verb
  minLevel: 3
  principalParts: ais, ait (défectif)
  morphology: { forms: { indicative present active first singular: aio, indicative present active second singular: ais, indicative present active third singular: ait, indicative present active third plural: aiunt, indicative imperfect active first singular: aiebam, indicative imperfect active second singular: aiebas, indicative imperfect active third singular: aiebat, indicative imperfect active first plural: aiebamus, indicative imperfect active second plural: aiebatis, indicative imperfect active third plural: aiebant } }
  child: Dire quelque chose, ou dire oui.
  senses:
    - text: "dire, affirmer (ait : dit-il)"
      quotation:
        text: Deos rerum omnium esse testes ait.
        author: Sénèque
        passage: Lettres à Lucilius, 102.29
        translation: Il dit que les dieux sont témoins de toute chose.
    - dire oui
  etymology: D'une racine indo-européenne signifiant « dire ».
  related: [inquam, dico, nego]

- headword: ager
  rank: 273
  partOfSpeech: noun
  gender: masculine
  morphology: { model: ager, stem: agr }
  child: Un champ que l'on cultive.
  senses:
    - text: champ, terre
      quotation:
        text: Nihil umquam mali Huic agro feci.
        author: Phèdre
        passage: Fables, appendix.26.4
        translation: Je n'ai jamais fait aucun mal à ce champ.
    - territoire
    - text: campagne
      labels: [au pluriel]
  etymology: Nom indo-européen, comme le grec ἀγρός.
  etymons: [ἀγρός]
  descendants: [agriculture, agricole, agraire]
  related: [agricola, campus, rus]

- headword: sententia
  rank: 274
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  morphology: { model: rosa }
  child: Ce que l'on pense de quelque chose.
  senses:
    - text: avis, opinion
      quotation:
        text: Regalis sane et digna Aeacidarum genere sententia.
        author: Cicéron
        passage: Des devoirs, 1.38
        translation: Avis vraiment royal, et digne de la race des Éacides.
    - vote, sentence
    - phrase, maxime, sens
  etymology: De sentio, « sentir, penser ».
  etymons: [sentio]
  descendants: [sentence, sentencieux]
  related: [sentio, opinio, judicium]

- headword: signum
  rank: 275
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Une marque ou un geste qui veut dire quelque chose.
  senses:
    - signe, marque
    - text: signal
      quotation:
        text: Sabinus suos hortatus cupientibus signum dat.
        author: César
        passage: Guerre des Gaules, 3.19.2
        translation: Sabinus exhorte ses hommes et leur donne le signal qu'ils désirent.
    - enseigne, étendard
    - statue, sceau, constellation
  etymology: "Peut-être de la racine de seco, « couper » : une marque entaillée."
  etymons: [seco]
  descendants: [signe, signal, enseigne, signature]
  related: [significo, insignis, nota]

- headword: contra
  rank: 276
  partOfSpeech: preposition
  child: Contre, comme une équipe qui joue contre une autre.
  senses:
    - text: contre, contrairement à
      labels: [+ accusatif]
    - text: en face de
      labels: [+ accusatif]
  etymology: De cum, avec le suffixe d'opposition que présente aussi extra.
  etymons: [cum#1, extra]
  descendants: [contre, contraire, contrée]
  related: [contra#1, adversus, pro]

- headword: officium
  rank: 277
  partOfSpeech: noun
  gender: neuter
  minLevel: 3
  morphology: { model: templum }
  child: Ce que l'on doit faire.
  senses:
    - text: devoir, obligation
      quotation:
        text: Atque etiam alia divisio est officii.
        author: Cicéron
        passage: Des devoirs, 1.7
        translation: Il existe encore une autre division du devoir.
    - service rendu, obligeance
    - fonction, charge
  etymology: "De la racine de opus et de facio : « exécution d'une tâche »."
  etymons: [opus, facio]
  descendants: [office, officier, officiel]
  related: [munus, beneficium, debeo]

- headword: injuria
  rank: 278
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  morphology: { model: rosa }
  child: Une chose injuste que l'on fait à quelqu'un.
  senses:
    - text: injustice, tort
      quotation:
        text: Saepe maiori fortunae locum fecit iniuria.
        author: Sénèque
        passage: Lettres à Lucilius, 91.13
        translation: Souvent une injustice a ouvert la voie à une plus haute fortune.
    - offense, outrage
    - dommage
  etymology: De in- négatif et jus, « droit ».
  etymons: [jus]
  descendants: [injure, injurier, injurieux]
  related: [jus, contumelia, beneficium]

- headword: ordo
  rank: 279
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: ordin }
  child: La façon de ranger les choses les unes après les autres.
  senses:
    - text: ordre, succession
      quotation:
        text: Summam enim rerum nuntiat fama non ordinem.
        author: Pline le Jeune
        passage: Lettres, 4.11.15
        translation: Car la rumeur annonce l'essentiel des faits, non leur ordre.
    - rang, rangée, file
    - "classe sociale (ordo equester : l'ordre équestre)"
  etymology: Apparenté à ordior, « commencer un tissage ».
  etymons: [ordior]
  descendants: [ordre, ordinaire, ordonner, ordinateur]
  related: [acies, series, ordior]

- headword: ops
  rank: 280
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  morphology: { model: consul, stem: op }
  child: Les moyens que l'on a pour agir ou pour aider.
  senses:
    - text: "aide, pouvoir (opem ferre : porter secours)"
      quotation:
        text: Saepe tulit lassis sucus amarus opem.
        author: Ovide
        passage: Amours, 3.11a.8
        translation: Souvent un suc amer a porté secours aux gens épuisés.
    - text: richesses, ressources, puissance
      labels: [au pluriel]
  etymology: De la même racine que opus ; le nominatif singulier ne sert que comme nom de la déesse Ops.
  etymons: [opus]
  descendants: [opulent]
  related: [copia, inops, divitiae]

- headword: judico
  rank: 281
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: amo }
  child: Décider qui a raison et qui a tort.
  senses:
    - text: juger, rendre un jugement
      quotation:
        text: Decipere hoc quidem est, non iudicare.
        author: Cicéron
        passage: Des devoirs, 1.33
        translation: Cela, c'est tromper, et non juger.
    - estimer, penser
    - déclarer
  etymology: De judex, « juge ».
  etymons: [judex]
  descendants: [juger, jugement, préjugé]
  related: [judex, judicium, existimo]

- headword: nascor
  rank: 282
  partOfSpeech: verb
  morphology: { model: lego, supine: nat }
  child: Naître, venir au monde.
  senses:
    - text: naître
      quotation:
        text: Equidem natus non eram.
        author: Phèdre
        passage: Fables, 1.1.11
        translation: Pour ma part, je n'étais pas né.
    - provenir, pousser, commencer
  etymology: De l'ancien gnascor, de la racine de gigno, « engendrer ».
  etymons: [gigno]
  descendants: [naître, naissance, natal, Noël]
  related: [natura, natus, morior]

- headword: legatus
  rank: 283
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  morphology: { model: dominus }
  child: Quelqu'un que l'on envoie parler au nom de son pays.
  senses:
    - text: ambassadeur, envoyé
      quotation:
        text: Mittuntur de his rebus ad Caesarem legati.
        author: César
        passage: Guerre des Gaules, 7.89.2
        translation: On envoie à ce sujet des ambassadeurs à César.
    - légat, lieutenant (d'un général, d'un gouverneur)
  etymology: Participe du verbe legare, « charger d'une mission », de la famille de lex.
  etymons: [lex]
  descendants: [légat, légation, délégué]
  related: [legatio, nuntius, imperator]

- headword: numerus
  rank: 284
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: Un nombre, qui dit combien il y a de choses.
  senses:
    - text: nombre, quantité
      quotation:
        text: Magnum ibi numerum versuum ediscere dicuntur.
        author: César
        passage: Guerre des Gaules, 6.14.3
        translation: On dit qu'ils y apprennent par cœur un grand nombre de vers.
    - catégorie, rang
    - rythme, cadence
  etymology: Souvent rapproché du grec νέμω, « distribuer ».
  etymons: [νέμω]
  descendants: [nombre, numéro, numérique, énumérer]
  related: [numero, multitudo, copia]

- headword: malus
  rank: 285
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: pejor, superlative: pessimus }
  child: Mauvais ou méchant.
  senses:
    - text: mauvais, méchant
      quotation:
        text: Omnia mala exempla ex rebus bonis orta sunt.
        author: Salluste
        passage: Conjuration de Catilina, 51
        translation: Tous les mauvais exemples sont nés de bonnes mesures.
    - funeste, nuisible
  etymology: Origine incertaine.
  descendants: [mal, malice, malheur, malin]
  related: [bonus, male, improbus]

- headword: invenio
  rank: 286
  partOfSpeech: verb
  morphology: { model: audio, perfect: inven, supine: invent }
  child: Trouver quelque chose.
  senses:
    - text: trouver, découvrir
      quotation:
        text: Invenit calvus forte in trivio pectinem.
        author: Phèdre
        passage: Fables, 5.6.1
        translation: Un chauve trouva par hasard un peigne dans un carrefour.
    - inventer, imaginer
  etymology: "De in et venio : « venir sur, tomber sur »."
  etymons: [in, venio]
  descendants: [inventer, invention, inventaire]
  related: [reperio, quaero, venio]

- headword: poena
  rank: 287
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  morphology: { model: rosa }
  child: La punition que l'on reçoit après une faute.
  senses:
    - text: "châtiment, punition (poenas dare : être puni)"
      quotation:
        text: Haec poena apud eos est gravissima.
        author: César
        passage: Guerre des Gaules, 6.13.6
        translation: C'est chez eux le châtiment le plus lourd.
    - amende, réparation
    - souffrance
  etymology: Emprunt au grec ποινή, « prix payé pour un meurtre ».
  etymons: [ποινή]
  descendants: [peine, pénal, pénible, pénalité]
  related: [punio, supplicium, culpa]

- headword: equus
  rank: 288
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: Le cheval, qui galope et porte son cavalier.
  senses:
    - text: cheval
      quotation:
        text: Non faciunt meliorem equum aurei freni.
        author: Sénèque
        passage: Lettres à Lucilius, 41.6
        translation: Un mors en or ne rend pas un cheval meilleur.
    - text: attelage, char
      labels: [au pluriel, poétique]
  etymology: Nom indo-européen du cheval, comme le grec ἵππος.
  etymons: [ἵππος]
  descendants: [équitation, équestre, équin]
  related: [eques, equitatus, currus]

- headword: fama
  rank: 289
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  morphology: { model: rosa }
  child: Ce que tout le monde raconte.
  senses:
    - text: rumeur, nouvelle
      quotation:
        text: Celeriter ad omnes Galliae civitates fama perfertur.
        author: César
        passage: Guerre des Gaules, 7.3.2
        translation: La nouvelle parvient vite à toutes les cités de la Gaule.
    - réputation, renommée
  etymology: De la racine du verbe fari, « parler », comme le grec φήμη.
  etymons: [φήμη]
  descendants: [fameux, infâme, diffamer]
  related: [rumor, gloria, fatum]

- headword: vitium
  rank: 290
  partOfSpeech: noun
  gender: neuter
  minLevel: 3
  morphology: { model: templum }
  child: Un défaut, quelque chose qui ne va pas.
  senses:
    - text: défaut, imperfection
      quotation:
        text: Nota habet sui quisque corporis vitia.
        author: Sénèque
        passage: Lettres à Lucilius, 68.7
        translation: Chacun connaît les défauts de son propre corps.
    - vice, faute
  etymology: Origine incertaine.
  descendants: [vice, vicieux, vicier]
  related: [virtus, culpa, vitiosus]

- headword: ingenium
  rank: 291
  partOfSpeech: noun
  gender: neuter
  minLevel: 3
  morphology: { model: templum, variants: [ingeni] }
  child: L'intelligence et les talents que l'on a en soi.
  senses:
    - text: intelligence, talent, esprit
      quotation:
        text: Ergo etiam stultis acuit ingenium fames.
        author: Phèdre
        passage: Fables, appendix.20.7
        translation: Ainsi la faim aiguise l'esprit même des sots.
    - caractère, naturel
  etymology: "De in et de la racine de gigno : ce qui est inné."
  etymons: [in, gigno]
  descendants: [ingénieux, engin, ingénieur]
  related: [natura, mens, ars]

- headword: talis
  rank: 292
  partOfSpeech: adjective
  minLevel: 3
  morphology: { model: fortis }
  child: Pareil à cela, de cette sorte.
  senses:
    - text: tel, de cette sorte
      quotation:
        text: Saepe enim talia exempla necessitas exigit.
        author: Sénèque
        passage: Lettres à Lucilius, 77.10
        translation: Car la nécessité exige souvent de tels exemples.
    - tel que (talis… qualis)
  etymology: Formé sur le thème démonstratif de tam.
  etymons: [tam]
  descendants: [tel, tellement]
  related: [qualis, tantus, similis]

- headword: parens
  rank: 293
  partOfSpeech: noun
  gender: common
  morphology: { model: civis, stem: parent, forms: { genitive plural: parentum/parentium } }
  child: Le père ou la mère.
  senses:
    - text: parent, père, mère
      quotation:
        text: Facit parentes bonitas, non necessitas.
        author: Phèdre
        passage: Fables, 3.15.18
        translation: C'est la bonté qui fait les parents, non le lien du sang.
    - text: ancêtres
      labels: [au pluriel]
    - fondateur, créateur
    - text: sujets (homonyme tiré de pareo, obéir)
      labels: [au pluriel]
  etymology: Ancien participe de pario, « mettre au monde ».
  etymons: [pario]
  descendants: [parent, parenté, parental]
  related: [pater, mater, liberi]

- headword: telum
  rank: 294
  partOfSpeech: noun
  gender: neuter
  minLevel: 3
  morphology: { model: templum }
  child: Une arme que l'on lance, comme une flèche ou un javelot.
  senses:
    - text: trait, projectile, javelot
      quotation:
        text: Complura tormentis tela coniciuntur.
        author: César
        passage: Guerre des Gaules, 7.81.5
        translation: Les machines lancent quantité de traits.
    - arme (offensive)
  etymology: Origine incertaine.
  related: [arma, pilum, sagitta]

- headword: cado
  rank: 295
  partOfSpeech: verb
  morphology: { model: lego, perfect: cecid, supine: cas, passive: none }
  child: Tomber par terre.
  senses:
    - tomber
    - text: succomber, mourir
      quotation:
        text: Et pauci de nostris cadunt.
        author: César
        passage: Guerre des Gaules, 1.15.1
        translation: Et quelques-uns des nôtres succombent.
    - arriver, échoir
  etymology: D'une racine indo-européenne signifiant « tomber ».
  descendants: [choir, chance, cadence, décadence]
  related: [casus, accido, incido]

- headword: redeo
  rank: 296
  partOfSpeech: verb
  morphology: { model: eo, perfect: redi/rediv, supine: redit, passive: impersonal }
  child: Revenir là d'où l'on est parti.
  senses:
    - text: revenir, retourner
      quotation:
        text: Quam ob rem ad inceptum redeo.
        author: Salluste
        passage: Guerre de Jugurtha, 42
        translation: C'est pourquoi je reviens à mon sujet.
    - text: échoir à, être réduit à
      labels: [+ ad et l'accusatif]
  etymology: De red-, « en arrière », et eo, « aller ».
  etymons: [eo]
  related: [reditus, revertor, abeo]

- headword: propter
  rank: 297
  partOfSpeech: preposition
  child: À cause de, pour donner la raison.
  senses:
    - text: à cause de, en raison de
      labels: [+ accusatif]
    - text: près de, à côté de
      labels: [+ accusatif]
  etymology: De prope, « près ».
  etymons: [prope]
  related: [ob, causa, propterea]

- headword: par
  rank: 298
  partOfSpeech: adjective
  morphology: { model: ingens, stem: par }
  child: Égal, ni plus grand ni plus petit.
  senses:
    - text: égal, pareil
      quotation:
        text: Omnia peccata paria dicitis.
        author: Cicéron
        passage: Des termes extrêmes des biens et des maux, 4.74
        translation: Vous dites que toutes les fautes sont égales.
    - text: de même force, à la hauteur de
      labels: [+ datif]
    - convenable, juste
    - text: paire, couple
      labels: [nom neutre]
  etymology: Origine incertaine.
  descendants: [pair, pareil, paire, parité]
  related: [pariter, aequus, impar]

- headword: quoniam
  rank: 299
  partOfSpeech: conjunction
  child: Puisque, pour donner une raison que l'on connaît déjà.
  senses:
    - puisque, étant donné que
  etymology: De quom, forme ancienne de la conjonction cum, et jam.
  etymons: [jam]
  related: [quia, quod, quando]

- headword: patria
  rank: 300
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: Le pays où l'on est né.
  senses:
    - text: patrie, pays natal
      quotation:
        text: Dulce et decorum est pro patria mori.
        author: Horace
        passage: Odes, 3.2.13
        translation: Il est doux et beau de mourir pour la patrie.
  etymology: "Féminin de patrius : la terre des pères."
  etymons: [patrius]
  descendants: [patrie, expatrier, rapatrier]
  related: [pater, patrius, civitas]
