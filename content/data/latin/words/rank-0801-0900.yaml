- headword: pietas
  rank: 801
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: pietat }
  child: Le respect et l'amour pour ses parents et pour les dieux.
  senses:
    - text: piété, sens du devoir (envers les dieux, les parents, la patrie)
      quotation:
        text: Fallit te incautum pietas tua.
        author: Virgile
        passage: Énéide, 10.812
        translation: Ta piété filiale t'égare, imprudent.
    - affection, tendresse
  etymology: De pius, « qui remplit ses devoirs ».
  etymons: [pius]
  descendants: [piété, pitié]
  related: [pius, religio, fides]

- headword: ferus
  rank: 802
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: Sauvage, qui n'est pas apprivoisé.
  senses:
    - sauvage
    - text: cruel, farouche
      quotation:
        text: Non faciunt molles ad fera tela manus.
        author: Ovide
        passage: Héroïdes, 14.56
        translation: Des mains délicates ne sont pas faites pour les armes cruelles.
  etymology: Apparenté au grec θήρ, « bête sauvage ».
  etymons: [θήρ]
  descendants: [fier, fierté, féroce]
  related: [fera, ferox, saevus]

- headword: summa
  rank: 803
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: Le total, quand on a tout compté.
  senses:
    - somme, total
    - ensemble, essentiel
    - text: "direction suprême (summa imperii : le commandement en chef)"
      quotation:
        text: Summa ei belli administrandi permittitur.
        author: César
        passage: Guerre civile, 1.36.1
        translation: On lui confie la direction suprême de la guerre.
  etymology: Féminin de summus, « le plus haut », employé comme nom.
  etymons: [summus]
  descendants: [somme, sommaire]
  related: [summus, numerus, totus]

- headword: colligo
  rank: 804
  partOfSpeech: verb
  morphology: { model: lego, perfect: colleg, supine: collect }
  child: Ramasser des choses pour les mettre ensemble.
  senses:
    - text: rassembler, recueillir
      quotation:
        text: Equites circiter quadringentos ex proximis hibernis colligit.
        author: César
        passage: Guerre des Gaules, 5.46.4
        translation: Il rassemble environ quatre cents cavaliers, tirés des quartiers d'hiver les plus proches.
    - acquérir, s'attirer
    - conclure, déduire
    - se ressaisir (se colligere)
  etymology: De cum, « ensemble », et lego, « cueillir ».
  etymons: [cum#1, lego]
  descendants: [cueillir, collection, collecte, accueillir]
  related: [lego, cogo, spargo]

- headword: materia
  rank: 805
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa, variants: [materies, materiem, materie] }
  child: Ce avec quoi une chose est faite.
  senses:
    - matière, matériau
    - bois de construction
    - text: sujet, occasion
      quotation:
        text: Non sum materia fortior ipsa mea.
        author: Ovide
        passage: Amours, 3.1.42
        translation: Je ne suis pas moi-même plus forte que mon sujet.
  etymology: "De mater : d'abord le tronc, d'où naissent les rejetons."
  etymons: [mater]
  descendants: [matière, matériel, matériau, madrier]
  related: [mater, lignum, causa]

- headword: equitatus
  rank: 806
  partOfSpeech: noun
  gender: masculine
  morphology: { model: manus }
  child: Tous les soldats qui se battent à cheval.
  senses:
    - text: cavalerie
      quotation:
        text: Ab eodem rege adiuti sumus et equitatu et pedestribus copiis.
        author: Cicéron
        passage: Philippiques, 11.34
        translation: Ce même roi nous a aidés et de sa cavalerie et de son infanterie.
    - ordre des chevaliers
  etymology: De equito, « aller à cheval ».
  etymons: [equito]
  related: [eques, equus, exercitus]

- headword: aptus
  rank: 807
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: aptior, superlative: aptissimus }
  child: Qui convient bien.
  senses:
    - text: approprié, propre à
      quotation:
        text: Aptior est digitis lana colusque meis.
        author: Ovide
        passage: Héroïdes, 14.66
        translation: La laine et la quenouille sont mieux appropriées à mes doigts.
    - attaché, lié, bien ajusté
  etymology: Participe de l'ancien verbe apio, « attacher ».
  descendants: [apte, aptitude, adapter, inepte]
  related: [idoneus, utilis, paratus]

- headword: decus
  rank: 808
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: decor }
  child: Ce qui rend beau et dont on est fier.
  senses:
    - text: ornement, beauté
      quotation:
        text: Tantum egregio decus enitet ore.
        author: Virgile
        passage: Énéide, 4.150
        translation: Tant de beauté resplendit sur son noble visage.
    - honneur, gloire
    - dignité morale
  etymology: De la racine de decet, « il convient ».
  etymons: [decet]
  descendants: [décor, décorer, décoration]
  related: [decet, honor, dedecus]

- headword: amnis
  rank: 809
  partOfSpeech: noun
  gender: masculine
  morphology: { model: civis, stem: amn }
  child: Un grand cours d'eau.
  senses:
    - text: fleuve, rivière
      quotation:
        text: Proditor in medio Tantalus amne sitit.
        author: Ovide
        passage: Amours, 3.12.30
        translation: Le traître Tantale a soif au milieu du fleuve.
    - text: courant, eau
      labels: [poétique]
  etymology: D'un nom indo-européen de l'eau courante, connu aussi en celtique.
  related: [flumen, fluvius, ripa]

- headword: omitto
  rank: 810
  partOfSpeech: verb
  morphology: { model: lego, perfect: omis, supine: omiss }
  child: Laisser de côté.
  senses:
    - text: laisser de côté, abandonner
      quotation:
        text: Si bellum omittimus, pace numquam fruemur.
        author: Cicéron
        passage: Philippiques, 7.19
        translation: Si nous abandonnons la guerre, nous ne jouirons jamais de la paix.
    - passer sous silence, omettre
  etymology: De ob et mitto, « laisser aller ».
  etymons: [ob, mitto]
  descendants: [omettre, omission]
  related: [mitto, relinquo, praetereo]

- headword: hora
  rank: 811
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: Une heure, un morceau de la journée.
  senses:
    - text: heure (douzième partie du jour)
      quotation:
        text: Rediit hora dicta, recubuit.
        author: Phèdre
        passage: Fables, 4.25.19
        translation: Il revint à l'heure dite et prit place à table.
    - moment
    - text: saison
      labels: [poétique]
  etymology: Emprunt au grec ὥρα, « période, saison ».
  etymons: [ὥρα]
  descendants: [heure, horaire, horloge]
  related: [dies, tempus, mensis]

- headword: proprius
  rank: 812
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: Qui est à toi et à personne d'autre.
  senses:
    - text: propre, personnel
      quotation:
        text: Amittit merito proprium qui alienum adpetit.
        author: Phèdre
        passage: Fables, 1.4.1
        translation: Il perd à bon droit son propre bien, celui qui convoite celui d'autrui.
    - caractéristique, particulier
    - durable, assuré
  etymology: Souvent expliqué par pro privo, « à titre particulier ».
  descendants: [propre, propriété, approprier]
  related: [alienus, communis, suus]

- headword: delecto
  rank: 813
  partOfSpeech: verb
  morphology: { model: amo }
  child: Faire très plaisir.
  senses:
    - text: charmer, faire plaisir à
      quotation:
        text: Historia quoquo modo scripta delectat.
        author: Pline le Jeune
        passage: Lettres, 5.8.4
        translation: L'histoire charme, de quelque manière qu'elle soit écrite.
    - text: prendre plaisir à
      labels: [au passif, + ablatif]
  etymology: De de et de l'ancien verbe lacio, « attirer ».
  etymons: [de]
  descendants: [délecter, délectable, dilettante]
  related: [placeo, juvo, deliciae]

- headword: prius
  rank: 814
  partOfSpeech: adverb
  child: Avant, d'abord.
  senses:
    - auparavant, d'abord
    - avant que, plutôt que (prius… quam)
  etymology: Neutre de prior employé comme adverbe.
  etymons: [prior]
  related: [prior, ante, priusquam]

- headword: agito
  rank: 815
  partOfSpeech: verb
  morphology: { model: amo }
  child: Remuer dans tous les sens.
  senses:
    - text: agiter, pousser vivement
      quotation:
        text: Dum volat, arserunt agitati fortius ignes.
        author: Ovide
        passage: Métamorphoses, 6.708
        translation: Tandis qu'il volait, les feux agités brûlèrent plus fort.
    - poursuivre, tourmenter
    - méditer, discuter
    - passer (le temps), vivre
  etymology: Fréquentatif de ago, « pousser ».
  etymons: [ago]
  descendants: [agiter, agitation]
  related: [ago, moveo, cogito]

- headword: rectus
  rank: 816
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: rectior, superlative: rectissimus }
  child: Tout droit, qui ne tourne pas.
  senses:
    - droit, direct
    - text: juste, correct, honnête
      quotation:
        text: Una enim est ratio recta simplexque.
        author: Sénèque
        passage: Lettres à Lucilius, 66.11
        translation: Car la raison juste et simple est une.
    - text: le bien (rectum)
      labels: [au neutre]
  etymology: Participe de rego, « diriger ».
  etymons: [rego]
  descendants: [rectangle, rectifier, rectiligne, recto]
  related: [rego, recte, pravus]

- headword: consequor
  rank: 817
  partOfSpeech: verb
  morphology: { model: lego, supine: consecut }
  child: Suivre quelqu'un jusqu'à le rattraper.
  senses:
    - atteindre, rattraper
    - text: obtenir, acquérir
      quotation:
        text: Sed quo modo id consequi possis quaeris.
        author: Sénèque
        passage: Lettres à Lucilius, 22.1
        translation: Mais tu demandes comment tu pourrais l'obtenir.
    - suivre, résulter de
  etymology: De cum et sequor, « suivre ».
  etymons: [cum#1, sequor]
  descendants: [conséquence, consécutif, conséquent]
  related: [sequor, adipiscor, obtineo]

- headword: comparo
  rank: 818
  partOfSpeech: verb
  morphology: { model: amo }
  child: Regarder deux choses pour voir ce qui est pareil ou différent.
  senses:
    - text: comparer, rapprocher
      quotation:
        text: Non est itaque quod compares inter se dissimilia.
        author: Sénèque
        passage: Lettres à Lucilius, 117.15
        translation: Tu n'as donc pas de raison de comparer entre elles des choses dissemblables.
    - text: préparer, se procurer
      quotation:
        text: Itaque ad omnes casus subsidia comparabat.
        author: César
        passage: Guerre des Gaules, 4.31.2
        translation: Aussi préparait-il des ressources pour toutes les éventualités.
  etymology: "Deux verbes se confondent : l'un vient de compar, « égal », composé de par, l'autre de paro, « préparer »."
  etymons: [par, paro]
  descendants: [comparer, comparaison, comparatif]
  related: [par, paro, confero]

- headword: donec
  rank: 819
  partOfSpeech: conjunction
  child: Jusqu'au moment où.
  senses:
    - jusqu'à ce que
    - tant que, aussi longtemps que
  etymology: De l'ancien donicum, de formation discutée.
  related: [dum, quoad, usque]

- headword: experior
  rank: 820
  partOfSpeech: verb
  morphology: { model: audio, supine: expert }
  child: Essayer pour voir.
  senses:
    - text: essayer, éprouver
      quotation:
        text: Experiri et exercere me volui.
        author: Sénèque
        passage: Lettres à Lucilius, 56.15
        translation: J'ai voulu m'éprouver et m'exercer.
    - text: savoir par expérience
      labels: [au parfait]
    - faire valoir son droit
  etymology: De ex et de la racine de periculum, celle du grec πεῖρα, « essai ».
  etymons: [ex, periculum, πεῖρα]
  descendants: [expérience, expert, expérimenter]
  related: [periculum, peritus, conor]

- headword: incido
  rank: 821
  partOfSpeech: verb
  morphology: { model: lego, perfect: incid, passive: none }
  child: Tomber dans quelque chose, ou sur quelqu'un par hasard.
  senses:
    - text: tomber dans, tomber sur
      quotation:
        text: Quo impetrato in maximos luctus incidit.
        author: Cicéron
        passage: Des devoirs, 1.32
        translation: Après l'avoir obtenu, il tomba dans les plus grands chagrins.
    - survenir, arriver
    - venir à l'esprit
  etymology: De in et cado, « tomber ».
  etymons: [in, cado]
  descendants: [incident, incidence, coïncider]
  related: [cado, accido, occurro]

- headword: taceo
  rank: 822
  partOfSpeech: verb
  morphology: { model: moneo, perfect: tacu, supine: tacit }
  child: Ne rien dire.
  senses:
    - text: se taire, garder le silence
      quotation:
        text: Saepe tacens vocem verbaque vultus habet.
        author: Ovide
        passage: L'Art d'aimer, 1.574
        translation: Souvent un visage qui se tait a une voix et des mots.
    - text: taire, passer sous silence
      labels: [+ accusatif]
  etymology: Mot hérité, qui a des correspondants en germanique.
  descendants: [taire, tacite, taciturne, réticence]
  related: [sileo, loquor, silentium]

- headword: rego
  rank: 823
  partOfSpeech: verb
  morphology: { model: lego, perfect: rex, supine: rect }
  child: Diriger, montrer où il faut aller.
  senses:
    - text: diriger, gouverner
      quotation:
        text: Multos reges si ratio te rexerit.
        author: Sénèque
        passage: Lettres à Lucilius, 37.4
        translation: Tu gouverneras bien des hommes, si la raison te gouverne.
    - guider, conduire en droite ligne
  etymology: De la racine indo-européenne « diriger en ligne droite », celle de rex.
  etymons: [rex]
  descendants: [régir, régime, régent, diriger]
  related: [rex, rectus, regio]

- headword: opprimo
  rank: 824
  partOfSpeech: verb
  morphology: { model: lego, perfect: oppress, supine: oppress }
  child: Écraser sous son poids.
  senses:
    - text: écraser, accabler
      quotation:
        text: Huius praesidio Antoni dominatus oppressus est.
        author: Cicéron
        passage: Philippiques, 5.44
        translation: C'est grâce à sa protection que la tyrannie d'Antoine a été écrasée.
    - surprendre, prendre à l'improviste
    - étouffer, cacher
  etymology: De ob et premo, « presser ».
  etymons: [ob, premo]
  descendants: [opprimer, oppression, oppresser]
  related: [premo, vinco, obruo]

- headword: sapiens
  homograph: 2
  rank: 825
  partOfSpeech: adjective
  morphology: { model: ingens, stem: sapient, comparative: sapientior, superlative: sapientissimus }
  child: Sage, qui réfléchit avant d'agir.
  senses:
    - sage, raisonnable
    - intelligent, avisé
  etymology: Participe de sapio, « avoir du goût, du jugement ».
  etymons: [sapio]
  descendants: [sapience]
  related: [sapiens, prudens, stultus]

- headword: revertor
  rank: 826
  partOfSpeech: verb
  morphology: { model: lego, supine: revers/revors, variants: [revertit, revertisti, revertimus, reverterunt, reverterat, reverterant, revertisse, revertisset, revertissent] }
  child: Faire demi-tour et revenir.
  senses:
    - text: revenir, retourner
      quotation:
        text: Nunc ad propositum revertamur.
        author: Sénèque
        passage: Lettres à Lucilius, 9.8
        translation: Revenons maintenant à notre propos.
  etymology: De re-, « en arrière », et verto, « tourner ». Le parfait classique, reverti, est de forme active.
  etymons: [verto]
  descendants: [réversible, revers]
  related: [redeo, verto]

- headword: tener
  rank: 827
  partOfSpeech: adjective
  morphology: { model: pulcher, comparative: tenerior, superlative: tenerrimus }
  child: Tendre et fragile, comme une jeune pousse.
  senses:
    - text: tendre, délicat
      quotation:
        text: Nescio quis teneros oculus mihi fascinat agnos.
        author: Virgile
        passage: Bucoliques, 3.103
        translation: Je ne sais quel œil ensorcelle mes tendres agneaux.
    - "jeune (a teneris : dès l'enfance)"
    - sensible, amoureux
  etymology: Origine incertaine.
  descendants: [tendre, tendresse, attendrir]
  related: [mollis, tenuis, durus]

- headword: mulier
  rank: 828
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: mulier }
  child: Une femme adulte.
  senses:
    - text: femme
      quotation:
        text: Cur enim pecuniam non habeat mulier?
        author: Cicéron
        passage: La République, 3.17
        translation: Pourquoi, en effet, une femme n'aurait-elle pas de fortune ?
    - femme mariée, épouse
  etymology: Origine inconnue.
  related: [femina, uxor, vir]

- headword: posterus
  rank: 829
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: posterior, superlative: postremus }
  child: Qui vient juste après.
  senses:
    - text: "suivant (postero die : le lendemain)"
      quotation:
        text: Postero die castra ex eo loco movent.
        author: César
        passage: Guerre des Gaules, 1.15.1
        translation: Le jour suivant, ils lèvent le camp et quittent ce lieu.
    - text: descendants, postérité (posteri)
      labels: [au pluriel]
    - text: "avenir (in posterum : à l'avenir)"
      labels: [au neutre]
  etymology: De post, « après ».
  etymons: [post]
  descendants: [postérieur, postérité]
  related: [post, prior, majores]

- headword: ecce
  rank: 830
  partOfSpeech: adverb
  child: Regarde, voilà !
  senses:
    - voici, voilà
    - voici que, tout à coup
  etymology: Particule démonstrative, dont la finale -ce se retrouve dans hic.
  etymons: [hic]
  descendants: [ce, cet]
  related: [en, hic]

- headword: aedes
  rank: 831
  partOfSpeech: noun
  gender: feminine
  morphology: { model: civis, stem: aed }
  child: La maison d'un dieu.
  senses:
    - text: temple, sanctuaire
      labels: [au singulier]
      quotation:
        text: Convenimus in aedem Concordiae.
        author: Pline le Jeune
        passage: Lettres, 5.1.9
        translation: Nous nous sommes réunis dans le temple de la Concorde.
    - text: maison, demeure
      labels: [au pluriel]
  etymology: "D'une racine signifiant « brûler », celle du grec αἴθω : d'abord le foyer."
  etymons: [αἴθω]
  descendants: [édifice, édifier, édile]
  related: [templum, domus, aedifico]

- headword: error
  rank: 832
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: error }
  child: Une erreur, quand on se trompe.
  senses:
    - text: erreur, méprise
      quotation:
        text: Sed plena errorum sunt omnia.
        author: Cicéron
        passage: Tusculanes, 1.104
        translation: Mais tout est plein d'erreurs.
    - course errante, détour
    - égarement, incertitude
  etymology: De erro, « errer ».
  etymons: [erro]
  descendants: [erreur]
  related: [erro, culpa, verus]

- headword: pareo
  rank: 833
  partOfSpeech: verb
  morphology: { model: moneo, perfect: paru, supine: parit, passive: impersonal }
  child: Obéir.
  senses:
    - text: obéir, se soumettre
      labels: [+ datif]
      quotation:
        text: Numquam parebit ille legatis.
        author: Cicéron
        passage: Philippiques, 5.29
        translation: Jamais cet homme n'obéira aux ambassadeurs.
    - paraître, être manifeste
  etymology: Origine incertaine.
  descendants: [paraître, apparaître, transparent]
  related: [impero, appareo, servio]

- headword: tribuo
  rank: 834
  partOfSpeech: verb
  morphology: { model: lego, perfect: tribu, supine: tribut }
  child: Donner à chacun sa part.
  senses:
    - text: accorder, attribuer
      quotation:
        text: Sic viva quod negarat tribuit mortua.
        author: Phèdre
        passage: Fables, 3.16.19
        translation: Ainsi, ce qu'elle avait refusé vivante, elle l'accorda morte.
    - répartir, distribuer
    - imputer à
  etymology: "De tribus : d'abord « répartir entre les tribus »."
  etymons: [tribus]
  descendants: [attribuer, distribuer, contribuer, tribut]
  related: [do, divido, concedo]

- headword: fortasse
  rank: 835
  partOfSpeech: adverb
  child: Peut-être.
  senses:
    - peut-être, sans doute
    - à peu près (avec un nombre)
  etymology: De forte, « par hasard ».
  etymons: [forte]
  related: [forte, forsitan, certe]

- headword: sors
  rank: 836
  partOfSpeech: noun
  gender: feminine
  morphology: { model: civis, stem: sort }
  child: Ce que le hasard décide pour chacun.
  senses:
    - text: sort, tirage au sort
      quotation:
        text: Africam sorte Tubero obtinere debebat.
        author: César
        passage: Guerre civile, 1.30.2
        translation: Tubéron devait, par tirage au sort, gouverner l'Afrique.
    - destinée, lot, condition
    - oracle, prophétie
  etymology: "Peut-être du verbe serere, « aligner » : on rangeait les tablettes à tirer."
  descendants: [sort, sorte, sorcier, sortilège]
  related: [fatum, fortuna, casus]

- headword: torqueo
  rank: 837
  partOfSpeech: verb
  morphology: { model: moneo, perfect: tors, supine: tort }
  child: Tordre, faire tourner très fort.
  senses:
    - tordre, faire tourner
    - text: torturer, tourmenter
      quotation:
        text: Numquam erit felix, quem torquebit felicior.
        author: Sénèque
        passage: De la colère, 3.30.3
        translation: Jamais il ne sera heureux, celui que tourmentera un plus heureux que lui.
    - lancer, brandir
  etymology: D'une racine indo-européenne signifiant « tourner ».
  descendants: [tordre, torture, torsion, tort]
  related: [tormentum, verto, flecto]

- headword: converto
  rank: 838
  partOfSpeech: verb
  morphology: { model: lego, perfect: convert, supine: convers/convors }
  child: Tourner complètement d'un autre côté.
  senses:
    - text: tourner, retourner
      quotation:
        text: Ad veras potius te converte divitias.
        author: Sénèque
        passage: Lettres à Lucilius, 110.18
        translation: Tourne-toi plutôt vers les vraies richesses.
    - changer, transformer
    - traduire
  etymology: De cum, à valeur intensive, et verto, « tourner ».
  etymons: [cum#1, verto]
  descendants: [convertir, conversion]
  related: [verto, muto, flecto]

- headword: mirus
  rank: 839
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: Très étonnant.
  senses:
    - text: étonnant, merveilleux
      quotation:
        text: Non mirum est in tranquillitate non concuti.
        author: Sénèque
        passage: Lettres à Lucilius, 71.25
        translation: Il n'est pas étonnant de ne pas être secoué par temps calme.
  etymology: Origine incertaine.
  descendants: [merveille, miracle]
  related: [miror, mirabilis, miraculum]

- headword: sanctus
  rank: 840
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: sanctior, superlative: sanctissimus }
  child: Que l'on doit respecter plus que tout.
  senses:
    - sacré, inviolable
    - text: saint, pur, vertueux
      quotation:
        text: Hic nisi purus ac sanctus est, deum non capit.
        author: Sénèque
        passage: Lettres à Lucilius, 87.21
        translation: Si l'âme n'est pas pure et sainte, elle ne peut accueillir le dieu.
  etymology: Participe de sancio, « rendre inviolable ».
  etymons: [sancio]
  descendants: [saint, sanctuaire, sanctifier]
  related: [sacer, pius, religio]

- headword: odi
  rank: 841
  partOfSpeech: verb
  morphology: { model: memini, perfect: od }
  child: Détester.
  senses:
    - text: haïr, détester
      quotation:
        text: Odi et amo.
        author: Catulle
        passage: Poésies, 85.1
        translation: Je hais et j'aime.
  etymology: Ancien parfait à sens de présent, de la famille de odium.
  etymons: [odium]
  descendants: [odieux]
  related: [odium, amo, inimicus]

- headword: damno
  rank: 842
  partOfSpeech: verb
  morphology: { model: amo }
  child: Dire qu'un accusé est coupable et doit être puni.
  senses:
    - condamner, déclarer coupable
    - text: blâmer, rejeter
      quotation:
        text: Interim temeritas est damnare, quod nescias.
        author: Sénèque
        passage: Lettres à Lucilius, 91.21
        translation: En attendant, il est téméraire de blâmer ce que l'on ignore.
  etymology: De damnum, « dommage, amende ».
  etymons: [damnum]
  descendants: [condamner, damner, damnation]
  related: [damnum, absolvo, accuso]

- headword: conor
  rank: 843
  partOfSpeech: verb
  morphology: { model: amo }
  child: Essayer de toutes ses forces.
  senses:
    - text: essayer, s'efforcer de
      labels: [+ infinitif]
      quotation:
        text: Difficile factu est, sed conabor tamen.
        author: Cicéron
        passage: La République, 1.65
        translation: C'est difficile à faire, mais j'essaierai pourtant.
    - entreprendre
  etymology: Origine incertaine.
  related: [experior, audeo, contendo]

- headword: respicio
  rank: 844
  partOfSpeech: verb
  morphology: { model: capio, perfect: respex, supine: respect }
  child: Regarder derrière soi.
  senses:
    - text: regarder en arrière, se retourner
      quotation:
        text: Respicit, videt agnoscitque narratam sibi effigiem.
        author: Pline le Jeune
        passage: Lettres, 7.27.8
        translation: Il se retourne, voit et reconnaît l'apparition qu'on lui avait décrite.
    - avoir égard à, considérer
  etymology: De re-, « en arrière », et de l'ancien verbe specio, « regarder ».
  descendants: [respect, respecter, répit]
  related: [aspicio, specto, despicio]

- headword: vendo
  rank: 845
  partOfSpeech: verb
  morphology: { model: lego, perfect: vendid, supine: vendit }
  child: Donner une chose contre de l'argent.
  senses:
    - text: vendre
      quotation:
        text: Itaque omni senatu necato reliquos sub corona vendidit.
        author: César
        passage: Guerre des Gaules, 3.16.4
        translation: Aussi, après avoir fait tuer tout le sénat, vendit-il les autres à l'encan.
    - trafiquer de, faire valoir
  etymology: De venum, « en vente », et do. Le passif est d'ordinaire remplacé par veneo.
  etymons: [do, veneo]
  descendants: [vendre, vente, vendeur]
  related: [emo, veneo, pretium]

- headword: appareo
  rank: 846
  partOfSpeech: verb
  morphology: { model: moneo, perfect: apparu, supine: apparit, passive: none }
  child: Se montrer, devenir visible.
  senses:
    - text: apparaître, se montrer
      quotation:
        text: Scalae improviso subitusque apparuit ignis.
        author: Virgile
        passage: Énéide, 12.576
        translation: À l'improviste apparurent des échelles et un feu soudain.
    - text: il est clair que (apparet)
      labels: [impersonnel]
    - text: être au service de (un magistrat)
      labels: [+ datif]
  etymology: De ad et pareo, « paraître ».
  etymons: [ad, pareo]
  descendants: [apparaître, apparence, apparent, appariteur]
  related: [pareo, lateo, pateo]

- headword: frustra
  rank: 847
  partOfSpeech: adverb
  child: Pour rien, sans réussir.
  senses:
    - en vain, inutilement
    - sans raison
    - "dans l'erreur (frustra esse : être dupe)"
  etymology: Sans doute apparenté à fraus, « tromperie ».
  etymons: [fraus]
  descendants: [frustrer, frustration]
  related: [nequiquam, inanis, vanus]

- headword: fons
  rank: 848
  partOfSpeech: noun
  gender: masculine
  morphology: { model: civis, stem: font }
  child: L'endroit où l'eau sort de la terre.
  senses:
    - text: source, fontaine
      quotation:
        text: Hic quoque fons nascitur simulque subducitur.
        author: Pline le Jeune
        passage: Lettres, 5.6.40
        translation: Ici aussi une source naît, et aussitôt se dérobe.
    - origine, cause
  etymology: Origine incertaine.
  descendants: [fontaine, fonts]
  related: [aqua, flumen, origo]

- headword: impello
  rank: 849
  partOfSpeech: verb
  morphology: { model: lego, perfect: impul, supine: impuls, variants: [inpello, inpellit, inpulit, inpulsus, inpulsa] }
  child: Pousser pour faire bouger.
  senses:
    - text: pousser, ébranler
      quotation:
        text: Cetera vitia impellunt animos, ira praecipitat.
        author: Sénèque
        passage: De la colère, 3.1.3
        translation: Les autres vices poussent les âmes, la colère les précipite.
    - text: inciter à
      labels: [+ ad ou ut]
    - heurter, renverser
  etymology: De in et pello, « pousser ».
  etymons: [in, pello]
  descendants: [impulsion, impulsif]
  related: [pello, cogo, impetus]

- headword: recens
  rank: 850
  partOfSpeech: adjective
  morphology: { model: ingens, stem: recent, comparative: recentior, superlative: recentissimus }
  child: Tout nouveau, tout frais.
  senses:
    - text: récent, nouveau
      quotation:
        text: Flamma recens parva sparsa residit aqua.
        author: Ovide
        passage: Héroïdes, 17.190
        translation: Une flamme récente retombe sous un peu d'eau qu'on y jette.
    - frais, dispos
  etymology: Origine incertaine.
  descendants: [récent, récemment]
  related: [novus, vetus, nuper]

- headword: vaco
  rank: 851
  partOfSpeech: verb
  morphology: { model: amo, passive: none }
  child: Être vide, ou ne rien avoir à faire.
  senses:
    - être vide, être libre
    - text: être exempt de
      labels: [+ ablatif]
      quotation:
        text: Nulla aetas vacavit a culpa.
        author: Sénèque
        passage: Lettres à Lucilius, 97.1
        translation: Aucune époque n'a été exempte de faute.
    - text: avoir du temps pour, se consacrer à
      labels: [+ datif]
  etymology: De la même famille que vacuus, « vide ».
  etymons: [vacuus]
  descendants: [vacances, vacant, vaquer]
  related: [vacuus, careo, otium]

- headword: universus
  rank: 852
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: Tout entier, tous ensemble.
  senses:
    - text: tout entier, dans son ensemble
      quotation:
        text: Inumbrante vespera universum Flaviani exercitus robur advenit.
        author: Tacite
        passage: Histoires, 3.19
        translation: À la tombée du soir, le gros de l'armée flavienne arriva tout entier.
    - text: tous ensemble
      labels: [au pluriel]
    - text: univers (universum)
      labels: [au neutre]
  etymology: "De unus et du participe de verto : « tourné de façon à ne faire qu'un »."
  etymons: [unus, verto]
  descendants: [univers, universel, université]
  related: [totus, cunctus, singulus]

- headword: ludus
  rank: 853
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: Un jeu, pour s'amuser.
  senses:
    - jeu, amusement
    - text: jeux publics, spectacles
      labels: [au pluriel]
      quotation:
        text: Ceriales ludi ex more spectabantur.
        author: Tacite
        passage: Histoires, 2.58
        translation: On assistait, selon l'usage, aux jeux de Cérès.
    - école
  etymology: De la famille de ludo, « jouer ».
  etymons: [ludo]
  descendants: [ludique, ludothèque]
  related: [ludo, jocus, schola]

- headword: custos
  rank: 854
  partOfSpeech: noun
  gender: common
  morphology: { model: consul, stem: custod }
  child: Celui qui garde et qui surveille.
  senses:
    - text: gardien, garde
      quotation:
        text: At Caesar dispositis in vallo custodibus recipi prohibebat.
        author: César
        passage: Guerre des Gaules, 7.78.5
        translation: Mais César, ayant disposé des gardes sur le retranchement, empêchait qu'on les reçût.
    - protecteur, surveillant
  etymology: Origine incertaine.
  descendants: [custode]
  related: [custodia, custodio, praesidium]

- headword: instituo
  rank: 855
  partOfSpeech: verb
  morphology: { model: lego, perfect: institu, supine: institut }
  child: Mettre en place quelque chose de nouveau.
  senses:
    - text: établir, instituer
      quotation:
        text: Rationem pontis hanc instituit.
        author: César
        passage: Guerre des Gaules, 4.17.3
        translation: Voici le système de pont qu'il établit.
    - text: entreprendre, commencer à
      labels: [+ infinitif]
    - former, instruire
  etymology: De in et statuo, « dresser ».
  etymons: [in, statuo]
  descendants: [instituer, instituteur, institution]
  related: [statuo, constituo, doceo]

- headword: semen
  rank: 856
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: semin }
  child: Une graine que l'on met en terre.
  senses:
    - text: graine, semence
      quotation:
        text: Vere tument terrae et genitalia semina poscunt.
        author: Virgile
        passage: Géorgiques, 2.324
        translation: Au printemps, les terres se gonflent et réclament les semences fécondes.
    - race, descendance
    - germe, principe
  etymology: De la racine indo-européenne « semer », celle du verbe serere.
  descendants: [semence, semer, séminaire, disséminer]
  related: [frumentum, fructus, spargo]

- headword: multum
  homograph: 2
  rank: 857
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Une grande quantité.
  senses:
    - text: grande quantité, grande partie
      labels: [+ génitif]
      quotation:
        text: Illa falsa multum habent vani.
        author: Sénèque
        passage: Lettres à Lucilius, 66.30
        translation: Ces faux biens ont une grande part de vide.
    - text: beaucoup de choses (multa)
      labels: [au pluriel]
  etymology: Neutre de multus employé comme nom.
  etymons: [multus]
  related: [multus, multum, multitudo]

- headword: profero
  rank: 858
  partOfSpeech: verb
  morphology: { model: fero, perfect: protul, supine: prolat }
  child: Sortir une chose pour la montrer.
  senses:
    - présenter, produire
    - text: faire connaître, prononcer
      quotation:
        text: Tunc illa talem protulit sententiam.
        author: Phèdre
        passage: Fables, 3.13.13
        translation: Alors elle prononça la sentence que voici.
    - étendre, porter plus loin
    - remettre à plus tard
  etymology: De pro, « en avant », et fero, « porter ».
  etymons: [pro, fero]
  descendants: [proférer]
  related: [fero, ostendo, edo]

- headword: fluctus
  rank: 859
  partOfSpeech: noun
  gender: masculine
  morphology: { model: manus }
  child: Une grosse vague.
  senses:
    - text: flot, vague
      quotation:
        text: Insani feriant sine litora fluctus.
        author: Virgile
        passage: Bucoliques, 9.43
        translation: Laisse les flots en folie battre le rivage.
    - agitation, trouble
  etymology: De fluo, « couler ».
  etymons: [fluo]
  descendants: [fluctuer, fluctuation]
  related: [unda, fluo, mare]

- headword: canis
  rank: 860
  partOfSpeech: noun
  gender: common
  morphology: { model: consul, stem: can }
  child: Le chien, qui aboie et garde la maison.
  senses:
    - text: chien, chienne
      quotation:
        text: Corium depressum in fluvio viderunt canes.
        author: Phèdre
        passage: Fables, 1.20.3
        translation: Des chiens virent une peau enfoncée dans une rivière.
    - Chien (constellation)
  etymology: Nom indo-européen du chien, comme le grec κύων.
  etymons: [κύων]
  descendants: [chien, canin, canine, canicule]
  related: [lupus, latro#2, custos]

- headword: differo
  rank: 861
  partOfSpeech: verb
  morphology: { model: fero, perfect: distul, supine: dilat }
  child: Remettre à plus tard.
  senses:
    - text: différer, remettre à plus tard
      quotation:
        text: Non peribit potestas ista, si differetur.
        author: Sénèque
        passage: De la colère, 3.32.1
        translation: Ce pouvoir ne sera pas perdu s'il est remis à plus tard.
    - text: être différent
      labels: [sans parfait ni supin]
      quotation:
        text: Hi omnes lingua, institutis, legibus inter se differunt.
        author: César
        passage: Guerre des Gaules, 1.1.2
        translation: Tous ces peuples diffèrent entre eux par la langue, les institutions et les lois.
    - disperser, répandre
  etymology: De dis-, « de côté et d'autre », et fero, « porter ».
  etymons: [fero]
  descendants: [différer, différent, différence, dilatoire]
  related: [fero, intersum, mora]

- headword: offero
  rank: 862
  partOfSpeech: verb
  morphology: { model: fero, perfect: obtul, supine: oblat }
  child: Tendre une chose à quelqu'un pour la lui donner.
  senses:
    - text: offrir, présenter
      quotation:
        text: Maluissem offerre quam tradere.
        author: Sénèque
        passage: De la providence, 5.6
        translation: J'aurais mieux aimé offrir que livrer.
    - exposer (à un danger)
    - se présenter (se offerre)
  etymology: De ob, « devant », et fero, « porter ».
  etymons: [ob, fero]
  descendants: [offrir, offre, offrande]
  related: [fero, praebeo, do]

- headword: laboro
  rank: 863
  partOfSpeech: verb
  morphology: { model: amo }
  child: Travailler dur.
  senses:
    - text: travailler, se donner de la peine
      quotation:
        text: Laboro nihil atque optimis rebus fruor.
        author: Phèdre
        passage: Fables, 4.24.9
        translation: Je ne travaille pas du tout, et je jouis des meilleures choses.
    - souffrir, être en difficulté
    - s'inquiéter
  etymology: De labor, « effort ».
  etymons: [labor]
  descendants: [labourer, laboratoire, collaborer, élaborer]
  related: [labor, opera, doleo]

- headword: quotiens
  rank: 864
  partOfSpeech: adverb
  morphology: { variants: [quoties] }
  child: Chaque fois que.
  senses:
    - toutes les fois que, chaque fois que
    - combien de fois
  etymology: De quot, « combien ».
  etymons: [quot]
  descendants: [quotient]
  related: [totiens, quot, saepe]

- headword: surgo
  rank: 865
  partOfSpeech: verb
  morphology: { model: lego, perfect: surrex, supine: surrect, passive: none }
  child: Se mettre debout.
  senses:
    - text: se lever, se dresser
      quotation:
        text: Oceanum interea surgens Aurora reliquit.
        author: Virgile
        passage: Énéide, 4.129
        translation: Cependant l'Aurore, en se levant, quitta l'Océan.
    - s'élever, grandir
  etymology: "De sub et rego : « se dresser de bas en haut »."
  etymons: [sub, rego]
  descendants: [surgir, source, sourdre, insurrection]
  related: [orior, sto, cado]

- headword: supra
  rank: 866
  partOfSpeech: adverb
  child: Plus haut, au-dessus.
  senses:
    - au-dessus, plus haut
    - précédemment, ci-dessus
    - text: au-dessus de, au-delà de
      labels: [préposition, + accusatif]
  etymology: Ancien ablatif féminin de superus.
  etymons: [superus]
  descendants: [soprano]
  related: [super, infra, ultra]

- headword: iratus
  rank: 867
  partOfSpeech: adjective
  morphology: { model: bonus, superlative: iratissimus, comparative: iratior }
  child: En colère.
  senses:
    - text: en colère, irrité
      quotation:
        text: Flectitur iratus voce rogante deus.
        author: Ovide
        passage: L'Art d'aimer, 1.442
        translation: Un dieu irrité se laisse fléchir par une voix qui le prie.
  etymology: De ira, « colère ». Il sert de participe à irascor.
  etymons: [ira, irascor]
  related: [ira, irascor, saevus]

- headword: ruo
  rank: 868
  partOfSpeech: verb
  morphology: { model: lego, perfect: ru, supine: rut/ruit, passive: none }
  child: Foncer à toute vitesse.
  senses:
    - text: se précipiter, se ruer
      quotation:
        text: Aeneadae in ferrum pro libertate ruebant.
        author: Virgile
        passage: Énéide, 8.648
        translation: Les descendants d'Énée se ruaient aux armes pour la liberté.
    - s'écrouler, tomber
    - text: renverser
      labels: [+ accusatif]
  etymology: Origine incertaine ; plusieurs verbes ont pu se confondre.
  descendants: [ruer, ruine]
  related: [ruina, cado, curro]

- headword: impleo
  rank: 869
  partOfSpeech: verb
  morphology: { model: moneo, perfect: implev, supine: implet, variants: [inpleo, inplet, inplere, inplevit] }
  child: Remplir jusqu'en haut.
  senses:
    - text: remplir, emplir
      quotation:
        text: Utinam inquit veris hanc amicis impleam!
        author: Phèdre
        passage: Fables, 3.9.7
        translation: Puissé-je, dit-il, remplir cette maison de vrais amis !
    - accomplir, achever
    - rassasier, satisfaire
  etymology: De in et de la racine de plenus, « plein ».
  etymons: [in, plenus]
  descendants: [emplir, remplir]
  related: [plenus, compleo, vacuus]

- headword: resisto
  rank: 870
  partOfSpeech: verb
  morphology: { model: lego, perfect: restit, passive: impersonal }
  child: Tenir bon sans reculer.
  senses:
    - text: résister, tenir tête
      labels: [+ datif]
      quotation:
        text: Qui autem restiterunt, discedunt saepissime superiores.
        author: Cicéron
        passage: Tusculanes, 2.54
        translation: Mais ceux qui ont résisté sortent très souvent vainqueurs.
    - s'arrêter, rester en arrière
  etymology: De re- et sisto, « s'arrêter ».
  etymons: [sisto]
  descendants: [résister, résistance, irrésistible]
  related: [consisto, cedo, obsto]

- headword: praeceptum
  rank: 871
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Un conseil ou une règle à suivre.
  senses:
    - text: précepte, leçon
      quotation:
        text: Alter praecepta virtutis dat, alter exemplar.
        author: Sénèque
        passage: Lettres à Lucilius, 95.66
        translation: L'un donne les préceptes de la vertu, l'autre le modèle.
    - ordre, instruction
  etymology: Participe neutre de praecipio, « prescrire ».
  etymons: [praecipio]
  descendants: [précepte, précepteur]
  related: [praecipio, doceo, lex]

- headword: fundo
  rank: 872
  partOfSpeech: verb
  morphology: { model: lego, perfect: fud, supine: fus }
  child: Faire couler, verser.
  senses:
    - verser, répandre
    - text: mettre en déroute, disperser
      quotation:
        text: Denique hostes iam undique fusi.
        author: Salluste
        passage: Guerre de Jugurtha, 101
        translation: Enfin, les ennemis furent mis en déroute de tous côtés.
    - fondre (un métal)
    - produire en abondance
  etymology: De la racine indo-européenne « verser », celle du grec χέω.
  etymons: [χέω]
  descendants: [fondre, fusion, confondre, diffuser]
  related: [effundo, spargo, fluo]

- headword: collum
  rank: 873
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Le cou, entre la tête et les épaules.
  senses:
    - text: cou
      quotation:
        text: Dum procedunt, aspicit Lupus a catena collum detritum cani.
        author: Phèdre
        passage: Fables, 3.7.15
        translation: Chemin faisant, le loup voit le cou du chien pelé par la chaîne.
    - col, goulot
  etymology: Apparenté à l'allemand Hals, « cou ».
  descendants: [cou, col, collier, accolade]
  related: [cervix, caput, jugum]

- headword: gradus
  rank: 874
  partOfSpeech: noun
  gender: masculine
  morphology: { model: manus }
  child: Un pas, ou une marche d'escalier.
  senses:
    - pas, marche
    - text: degré, échelon
      quotation:
        text: Gradus autem plures sunt societatis hominum.
        author: Cicéron
        passage: Des devoirs, 1.53
        translation: Or il y a plusieurs degrés dans la société humaine.
    - rang, position
  etymology: De la famille de gradior, « marcher ».
  etymons: [gradior]
  descendants: [grade, degré, gradin, graduel]
  related: [gradior, passus, ordo]

- headword: versus
  rank: 875
  partOfSpeech: noun
  gender: masculine
  morphology: { model: manus }
  child: Une ligne d'un poème.
  senses:
    - text: vers
      quotation:
        text: Magnum ibi numerum versuum ediscere dicuntur.
        author: César
        passage: Guerre des Gaules, 6.14.3
        translation: On dit qu'ils y apprennent par cœur un grand nombre de vers.
    - ligne (d'écriture), rangée
    - sillon
  etymology: "De verto : d'abord le tour que fait la charrue au bout du champ."
  etymons: [verto]
  descendants: [vers, verset, versification]
  related: [verto, carmen, poeta]

- headword: rumpo
  rank: 876
  partOfSpeech: verb
  morphology: { model: lego, perfect: rup, supine: rupt }
  child: Casser en tirant ou en poussant fort.
  senses:
    - rompre, briser
    - faire éclater
    - text: interrompre, violer (un traité)
      quotation:
        text: Poscant acies et foedera rumpant.
        author: Virgile
        passage: Énéide, 8.540
        translation: Qu'ils réclament la bataille et rompent les traités.
  etymology: D'une racine indo-européenne signifiant « briser, arracher ».
  descendants: [rompre, rupture, route, interrompre]
  related: [frango, corrumpo, erumpo]

- headword: quies
  rank: 877
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: quiet }
  child: Le repos, quand tout est calme.
  senses:
    - text: repos, calme
      quotation:
        text: Nam quod labor contraxit, quies tollit.
        author: Sénèque
        passage: Lettres à Lucilius, 123.4
        translation: Car ce que la fatigue a causé, le repos l'enlève.
    - sommeil
    - paix, neutralité
  etymology: D'une racine indo-européenne signifiant « se reposer ».
  descendants: [quiétude, inquiet, coi]
  related: [quiesco, otium, somnus]

- headword: una
  rank: 878
  partOfSpeech: adverb
  child: Ensemble.
  senses:
    - "ensemble, en même temps (una cum : avec)"
  etymology: Ablatif féminin de unus, « un ».
  etymons: [unus]
  related: [simul, pariter, unus]

- headword: vestigium
  rank: 879
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: La trace que laisse un pied.
  senses:
    - text: trace de pas, empreinte
      quotation:
        text: Non ibo per priorum vestigia?
        author: Sénèque
        passage: Lettres à Lucilius, 33.11
        translation: Ne marcherai-je donc pas sur les traces de mes devanciers ?
    - pas, plante du pied
    - vestige, marque
  etymology: Origine incertaine.
  descendants: [vestige, investigation]
  related: [pes, signum, gradus]

- headword: ignotus
  rank: 880
  partOfSpeech: adjective
  morphology: { model: bonus, superlative: ignotissimus, comparative: ignotior }
  child: Que l'on ne connaît pas.
  senses:
    - text: inconnu, ignoré
      quotation:
        text: Hic in navem omnibus ignotus nautis escendit.
        author: Cornélius Népos
        passage: Thémistocle, 8.6
        translation: Là, il monte sur un navire, inconnu de tous les matelots.
    - obscur, de basse naissance
  etymology: De in- négatif et gnotus, forme ancienne de notus.
  etymons: [notus]
  related: [notus, ignoro, novus]

- headword: tabula
  rank: 881
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: Une planche, ou une tablette pour écrire.
  senses:
    - planche
    - text: tablette (à écrire), table de loi
      quotation:
        text: Multi ex alieno saeculo petunt verba, duodecim tabulas loquuntur.
        author: Sénèque
        passage: Lettres à Lucilius, 114.13
        translation: Bien des gens vont chercher leurs mots dans un autre siècle et parlent comme les Douze Tables.
    - tableau (peint)
    - text: registres, comptes
      labels: [au pluriel]
  etymology: Origine incertaine.
  descendants: [table, tableau, tablette, tôle]
  related: [littera, cera, mensa]

- headword: interea
  rank: 882
  partOfSpeech: adverb
  child: Pendant ce temps-là.
  senses:
    - pendant ce temps, entre-temps
    - cependant
  etymology: De inter et ea, forme de is.
  etymons: [inter, is]
  related: [interim, postea, dum]

- headword: diligo
  rank: 883
  partOfSpeech: verb
  morphology: { model: lego, perfect: dilex, supine: dilect }
  child: Aimer quelqu'un que l'on a choisi.
  senses:
    - text: aimer, chérir
      quotation:
        text: Ego te multum diligo Propter quietos mores et vitam probam.
        author: Phèdre
        passage: Fables, appendix.30.8
        translation: Moi, je t'aime beaucoup pour ton caractère paisible et ta vie honnête.
    - estimer, apprécier
  etymology: "De dis- et lego : « choisir entre tous »."
  etymons: [lego]
  descendants: [diligent, diligence, prédilection]
  related: [amo, diligens, carus]

- headword: plerique
  rank: 884
  partOfSpeech: adjective
  morphology: { model: bonus, suffix: que, number: plural }
  child: Presque tous.
  senses:
    - text: la plupart, le plus grand nombre
      quotation:
        text: Ita enim plerique iudicant.
        author: Sénèque
        passage: Lettres à Lucilius, 33.2
        translation: Car c'est ainsi que la plupart en jugent.
    - un très grand nombre de
  etymology: De l'ancien adjectif plerus, de la famille de plenus, et -que.
  etymons: [plenus]
  related: [plerumque, multi, pauci]

- headword: adhibeo
  rank: 885
  partOfSpeech: verb
  morphology: { model: moneo, perfect: adhibu, supine: adhibit }
  child: Se servir de quelque chose au bon moment.
  senses:
    - employer, appliquer
    - text: faire venir, avoir recours à
      quotation:
        text: Adhibentur ab utraque parte testes.
        author: Sénèque
        passage: Des bienfaits, 3.15.2
        translation: De part et d'autre, on fait venir des témoins.
  etymology: De ad et habeo, « tenir ».
  etymons: [ad, habeo]
  related: [utor, habeo, prohibeo]

- headword: late
  rank: 886
  partOfSpeech: adverb
  morphology: { comparative: latius, superlative: latissime }
  child: Sur un grand espace.
  senses:
    - "largement, au loin (longe lateque : en long et en large)"
    - abondamment, en détail
  etymology: Adverbe de l'adjectif latus, « large ».
  related: [latus#2, longe, passim]

- headword: adventus
  rank: 887
  partOfSpeech: noun
  gender: masculine
  morphology: { model: manus }
  child: L'arrivée de quelqu'un.
  senses:
    - text: arrivée, venue
      quotation:
        text: Quem timorem Caesaris adventus sustulit.
        author: César
        passage: Guerre des Gaules, 6.41.4
        translation: L'arrivée de César fit disparaître cette crainte.
  etymology: De advenio, « arriver ».
  etymons: [advenio]
  descendants: [avent]
  related: [advenio, venio, reditus]

- headword: pendeo
  rank: 888
  partOfSpeech: verb
  morphology: { model: moneo, perfect: pepend, passive: none }
  child: Être accroché en l'air.
  senses:
    - text: être suspendu, pendre
      quotation:
        text: Hi summo in fluctu pendent.
        author: Virgile
        passage: Énéide, 1.106
        translation: Les uns sont suspendus à la crête de la vague.
    - text: dépendre de
      labels: [+ ex et l'ablatif]
    - être indécis, être en suspens
  etymology: Verbe d'état répondant à pendo, « suspendre, peser ».
  etymons: [pendo]
  descendants: [pendre, pendule, dépendre, pente]
  related: [pendo, pondus, haereo]

- headword: quomodo
  rank: 889
  partOfSpeech: adverb
  child: Comment, de quelle façon.
  senses:
    - comment, de quelle manière
    - comme, de même que
  etymology: De quo modo, ablatif de qui et de modus.
  etymons: [qui, modus]
  descendants: [comme, comment]
  related: [quemadmodum, ut, cur]

- headword: limen
  rank: 890
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: limin }
  child: Le bas de la porte, que l'on franchit pour entrer.
  senses:
    - text: seuil
      quotation:
        text: Ventum erat ad limen.
        author: Virgile
        passage: Énéide, 6.45
        translation: On était arrivé au seuil.
    - entrée, porte, demeure
    - commencement
  etymology: Origine incertaine.
  descendants: [préliminaire, éliminer, liminaire]
  related: [porta, janua, domus]

- headword: nubes
  rank: 891
  partOfSpeech: noun
  gender: feminine
  morphology: { model: civis, stem: nub }
  child: Un nuage.
  senses:
    - text: nuage, nuée
      quotation:
        text: Interea excedit caelo nubemque relinquit.
        author: Virgile
        passage: Énéide, 12.842
        translation: Cependant elle quitte le ciel et abandonne son nuage.
    - multitude, essaim
  etymology: Origine discutée.
  descendants: [nuage, nuée, nue, nuance]
  related: [caelum, imber, nebula]

- headword: narro
  rank: 892
  partOfSpeech: verb
  morphology: { model: amo }
  child: Raconter une histoire.
  senses:
    - text: raconter, exposer
      quotation:
        text: Et quod scire hominem nolunt, deo narrant.
        author: Sénèque
        passage: Lettres à Lucilius, 10.5
        translation: Et ce qu'ils ne veulent pas qu'un homme sache, ils le racontent à un dieu.
    - dire, parler de
  etymology: "De gnarus, « qui sait » : « faire connaître »."
  etymons: [gnarus]
  descendants: [narrer, narrateur, narration]
  related: [refero, fabula, dico]

- headword: insidiae
  rank: 893
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa, number: plural }
  child: Un piège préparé en cachette.
  senses:
    - embuscade, guet-apens
    - text: piège, complot
      quotation:
        text: Nullis amplius insidiis ab ullo petitus est.
        author: Sénèque
        passage: De la clémence, 1.9.11
        translation: Il ne fut plus visé par aucun complot de qui que ce soit.
  etymology: De insideo, « être posté dans ».
  etymons: [insideo]
  descendants: [insidieux]
  related: [dolus, fraus, fallo]

- headword: deficio
  rank: 894
  partOfSpeech: verb
  morphology: { model: capio, perfect: defec, supine: defect }
  child: Manquer au moment où l'on en a besoin.
  senses:
    - text: manquer, faire défaut
      quotation:
        text: Dies me deficiet omnes difficultates persequi temptantem.
        author: Sénèque
        passage: Des bienfaits, 3.12.4
        translation: Le jour me manquera si j'essaie de passer en revue toutes les difficultés.
    - défaillir, s'épuiser
    - text: faire défection
      labels: [+ ab et l'ablatif]
  etymology: De de et facio, « faire ».
  etymons: [de, facio]
  descendants: [déficit, déficient, défection, défectueux]
  related: [desum, careo, desero]

- headword: impedio
  rank: 895
  partOfSpeech: verb
  morphology: { model: audio, perfect: impediv/impedi, supine: impedit }
  child: Empêcher d'avancer.
  senses:
    - text: empêcher, entraver
      quotation:
        text: Ita utraque re oppidorum oppugnatio impediebatur.
        author: César
        passage: Guerre des Gaules, 3.12.2
        translation: Ainsi, ces deux raisons empêchaient le siège des places fortes.
    - embarrasser, gêner
  etymology: "De in et pes : « prendre par les pieds »."
  etymons: [in, pes]
  descendants: [impedimenta]
  related: [impedimentum, expedio, prohibeo]

- headword: gladius
  rank: 896
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: L'épée courte du soldat romain.
  senses:
    - text: épée, glaive
      quotation:
        text: Nec bonum nec malum vagina gladium facit.
        author: Sénèque
        passage: Lettres à Lucilius, 92.13
        translation: Ce n'est pas le fourreau qui fait l'épée bonne ou mauvaise.
  etymology: Probablement emprunté au celtique.
  descendants: [glaive, gladiateur, glaïeul]
  related: [ferrum, ensis, scutum]

- headword: aureus
  rank: 897
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: En or, ou de la couleur de l'or.
  senses:
    - text: d'or, en or
      quotation:
        text: Non faciunt meliorem equum aurei freni.
        author: Sénèque
        passage: Lettres à Lucilius, 41.6
        translation: Un mors en or ne rend pas un cheval meilleur.
    - doré
    - "splendide, merveilleux (aurea aetas : l'âge d'or)"
  etymology: De aurum, « or ».
  etymons: [aurum]
  descendants: [auréole, loriot]
  related: [aurum, argenteus, ferreus]

- headword: detraho
  rank: 898
  partOfSpeech: verb
  morphology: { model: lego, perfect: detrax, supine: detract }
  child: Enlever en tirant.
  senses:
    - text: enlever, retirer
      quotation:
        text: Tibi vitia detrahat, non aliis exprobret.
        author: Sénèque
        passage: Lettres à Lucilius, 103.5
        translation: Que la philosophie t'enlève tes vices, au lieu de reprocher les leurs aux autres.
    - tirer en bas
    - text: rabaisser, dénigrer
      labels: [+ de et l'ablatif]
  etymology: De de et traho, « tirer ».
  etymons: [de, traho]
  descendants: [détracteur]
  related: [traho, aufero, addo]

- headword: divinus
  rank: 899
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: divinior, superlative: divinissimus }
  child: Qui vient des dieux.
  senses:
    - text: divin, des dieux
      quotation:
        text: Nihil est divino divinius, caelesti caelestius.
        author: Sénèque
        passage: Lettres à Lucilius, 66.11
        translation: Rien n'est plus divin que le divin, plus céleste que le céleste.
    - inspiré, prophétique
    - merveilleux, extraordinaire
  etymology: De divus, « dieu ».
  etymons: [divus]
  descendants: [divin, deviner, devin, divinité]
  related: [deus, humanus, numen]

- headword: necessarius
  rank: 900
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: Dont on ne peut pas se passer.
  senses:
    - text: nécessaire, indispensable
      quotation:
        text: Nullius rei meditatio tam necessaria est.
        author: Sénèque
        passage: Lettres à Lucilius, 70.18
        translation: Il n'est rien à quoi il soit aussi nécessaire de s'exercer.
    - inévitable, pressant
    - text: proche, parent, ami intime
      labels: [employé comme nom]
  etymology: De necesse, « inévitable ».
  etymons: [necesse]
  descendants: [nécessaire]
  related: [necesse, necessitas, utilis]
